import type { QuestionSummary } from '../contracts/questions.ts';
import { type DangerSign, dangerSignSchema, type Lamp } from '../contracts/symptoms.ts';

const SIGN_OF_LAMP: Partial<Record<Lamp, DangerSign>> = {
  oil_pressure: 'oil_pressure',
  brake: 'brake_warning',
  charging: 'charging_warning',
  coolant: 'overheating',
  high_voltage: 'high_voltage',
  engine_flashing: 'engine_flashing',
};

// People space Korean as they like, so any gap inside a phrase is optional.
const WORDS: Record<DangerSign, RegExp[]> = {
  smoke: [
    /연기(?!하|했|해|할|되|됐|돼|된|관)|화재(?! ?보험)(?<!(삼성|동부|메리츠|흥국)화재)|불꽃|불이? ?(났|붙)|타는 ?냄새|탄 ?내/g,
    /\b(smoke|smoking|flames?|(on|caught) fire|burning smell|smell\w* (of |like )?(something )?burning)\b/g,
  ],
  fuel_smell: [
    /(휘발유|가솔린|경유|기름|연료|가스|lpg) ?(새는 ?|같은 ?)?냄새|(휘발유|경유|연료|lpg)가? ?(새|샙|샌|누출)/g,
    /\b(fuel|petrol|gasoline|gas|diesel|lpg) (smell|odou?r|(is )?leak)|\b(smell\w*|leaking) (\w+ly )?(of |like )?(fuel|petrol|gasoline|gas|diesel|lpg)\b/g,
  ],
  brake_failure: [
    /(브레이크|페달).{0,10}?(푹|쑥|바닥까지|스펀지)|페달이? ?꺼|밟아도.{0,6}?(안 ?(서|섭|멈)|(서|멈추)지 ?않)|(브레이크|제동)[이가]? ?(잘|전혀|아예|갑자기)? ?(안 ?(들|듣|먹|잡|돼|되|됩)|(듣|먹|잡히)지 ?않|밀[려리립])/g,
    /\bpedal\b.{0,20}?\b(sink|sank|sunk|to the floor|spongy|soft)|\b(sinking|spongy|soft) (brake )?pedal|\bbrakes? (have |has |are |is )?(fail|(do not|don't|aren't|not|stopped) work)|\bno brakes\b/g,
  ],
  steering_loss: [
    /(핸들|조향|스티어링|운전대)[이가]? ?(갑자기|전혀|잘|너무)? ?(안 ?(돌|꺾|돼|되|됩|먹|움직)|돌아가지 ?않|잠[겨기겼]|무거워|먹통)/g,
    /\b(lost|loss of|losing) (the |power )?steering|\bsteering\b.{0,20}?\b(lock|fail|heavy|stiff|won't turn)|\b(can't|cannot) steer/g,
  ],
  overheating: [
    /과열|오버 ?히트|(수온|냉각수 ?온도|온도 ?게이지).{0,10}?(경고등|끝까지|빨간|치솟|올라)|냉각수가? ?끓|(보닛|본넷|본네트|엔진룸?)에서 ?(하얀|흰)? ?(김|수증기)/g,
    /\boverheat|\btemp(erature)? (gauge|needle)\b.{0,20}?\b(red|max|top)|\bcoolant (is )?boil|\bsteam\b.{0,25}?\b(bonnet|hood|engine|radiator)/g,
  ],
  tyre_damage: [
    /펑크|빵꾸|(타이어|바퀴).{0,12}?(부풀|볼록|불룩|찢어|터[졌져진]|주저앉|혹이|혹처럼|(다|완전히) ?빠)/g,
    /\b(flat|bulging|burst) t[iy]re|\bt[iy]res?\b.{0,20}?\b(flat\b|bulg|burst|bubble)|\b(puncture|blow-?out)|\bbulge\b.{0,25}?\b(t[iy]re|sidewall)/g,
  ],
  knocking: [
    /노킹|엔진.{0,12}?(두드리|두들기|망치)/g,
    /\b(heavy|loud|engine( is)?) knock|\bknocking\b.{0,25}?\b(engine|loudly|heavily)/g,
  ],
  oil_pressure: [
    /(오일 ?(압력)?|유압|주전자 ?(모양)?) ?경고등/g,
    /\boil[ -](pressure )?(warning|light|lamp)/g,
  ],
  brake_warning: [/브레이크 ?경고등/g, /\bbrake warning|\bred brake (light|lamp)/g],
  charging_warning: [/(충전|배터리|밧데리) ?(모양)? ?경고등/g, /\b(battery|charging) (warning|light|lamp)/g],
  high_voltage: [/고전압.{0,10}?(경고|점검)/g, /\bhigh[ -]voltage\b.{0,20}?\b(warning|light|lamp|fault)/g],
  engine_flashing: [
    /엔진 ?(체크)? ?(경고)?등.{0,10}?(깜[빡박]|점멸)|깜[빡박]\S{0,4} ?엔진 ?경고등/g,
    /\bengine (warning )?(light|lamp)\b.{0,20}?\b(flash|blink)|\b(flashing|blinking) (check[ -])?engine/g,
  ],
};

// Only a plain denial counts: missing a real sign costs far more than showing advice that does not apply.
const DENIED_BEFORE = /\b(no|not|without|isn't|never) (any )?$/;
const DENIED_WITHIN = /\b(not|isn't) (flash|blink|flat|sink|soft|spongy)/;
const DENIED_AFTER =
  /^[은는이가도]? ?(전혀 ?)?(없(?!어지|어졌)|아니|아닙|안 ?(나[요고는]|납|났|보[여이])|(나|보이)지는? ?않)/;
const DENIAL_REACH = 16;

function mentions(words: string, pattern: RegExp): boolean {
  return [...words.matchAll(pattern)].some(({ 0: found, index }) => {
    const end = index + found.length;
    return !(
      DENIED_BEFORE.test(words.slice(Math.max(0, index - DENIAL_REACH), index)) ||
      DENIED_WITHIN.test(found) ||
      DENIED_AFTER.test(words.slice(end, end + DENIAL_REACH))
    );
  });
}

/** The reasons to stop driving in what an owner reports, gravest first. Finding none never means that a car is safe. */
export function dangerSignsIn(description: string, lamps: readonly Lamp[] = []): DangerSign[] {
  const words = description
    .normalize('NFKC')
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[ \t]+/g, ' ')
    .replace(/[.?!]/g, '\n');
  return dangerSignSchema.options.filter(
    (sign) =>
      lamps.some((lamp) => SIGN_OF_LAMP[lamp] === sign) ||
      WORDS[sign].some((pattern) => mentions(words, pattern)),
  );
}

/** A sign stands until the question is closed or an engineer's answer says that the car can be driven. */
export function standingSigns({
  status,
  urgency,
  dangerSigns,
}: Pick<QuestionSummary, 'status' | 'urgency' | 'dangerSigns'>): DangerSign[] {
  const cleared = status === 'closed' || (status === 'answered' && urgency !== null && urgency !== 'stop');
  return cleared ? [] : dangerSigns;
}
