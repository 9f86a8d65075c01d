"""Average checkpoints of one line of training, which reads better than each, and export that."""

import argparse
from itertools import islice
from pathlib import Path

import torch
from torch.optim import swa_utils

from batches import batches
from corpus import write_corpus
from export import export
from model import LineReader
from typeset import Typesetter

BATCHES, STRIPS_PER_BATCH = 30, 12


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="folder with atlas.npz, ko.dic and districts.csv")
    parser.add_argument("output", type=Path)
    parser.add_argument("checkpoints", type=Path, nargs="+")
    args = parser.parse_args()
    corpus = write_corpus(args.data, shards=1, phrases_per_shard=20_000)
    typesetter = Typesetter(args.data / "atlas.npz", corpus, torch.device("cpu"))

    reader = LineReader()
    averaged = swa_utils.AveragedModel(reader)
    for checkpoint in args.checkpoints:
        reader.load_state_dict(torch.load(checkpoint, map_location="cpu"))
        averaged.update_parameters(reader)
    swa_utils.update_bn(islice(batches(typesetter, STRIPS_PER_BATCH), BATCHES), averaged)

    args.output.mkdir(parents=True, exist_ok=True)
    torch.save(averaged.module.state_dict(), args.output / "checkpoint.pt")
    export(args.output / "checkpoint.pt", args.output)


if __name__ == "__main__":
    main()
