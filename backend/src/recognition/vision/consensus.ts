import { best, groupBy, sum } from '../statistics.ts';
import { confidenceOf, type Letter, type Phrase } from './line-reader.ts';

/**
 * Merges several readings of one box. Those with the most trusted number of letters vote on each
 * letter, and its confidence falls with every reading that says otherwise.
 */
export function consensus(first: Phrase, others: readonly Phrase[]): Phrase {
  const readings = [first, ...others];
  const trust = (group: Phrase[]): number => sum(group.map((reading) => confidenceOf(reading) ** 4));
  const voters = best(groupBy(readings, (reading) => inked(reading).length).values(), trust) ?? [first];
  const ballots = voters.map(inked);
  const dissenters = readings.filter((reading) => !voters.includes(reading)).map(inked);

  let place = -1;
  const letters = (best(voters, confidenceOf) ?? first).letters.map((letter) => {
    if (letter.character === ' ') return letter;
    place++;
    const votes = ballots.flatMap((ballot) => ballot[place] ?? []);
    const winners = best(groupBy(votes, (vote) => vote.character).values(), support) ?? [letter];
    const { character } = winners[0];
    const echoes = dissenters.flatMap(
      (ballot) =>
        ballot.slice(Math.max(0, place - 2), place + 3).find((near) => near.character === character) ?? [],
    );
    return { ...letter, character, confidence: support([...winners, ...echoes]) / readings.length };
  });
  return { box: first.box, letters };
}

function inked({ letters }: Phrase): Letter[] {
  return letters.filter((letter) => letter.character !== ' ');
}

function support(votes: readonly Letter[]): number {
  return sum(votes.map((vote) => vote.confidence));
}
