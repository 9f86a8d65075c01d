"""Shrink an exported reader to 8-bit arithmetic, calibrated on fresh training strips."""

import argparse
from itertools import islice
from pathlib import Path

import numpy as np
import torch
from onnxruntime import quantization

from batches import batches
from corpus import write_corpus
from typeset import Typesetter

BATCHES, STRIPS_PER_BATCH = 24, 4


class Calibration(quantization.CalibrationDataReader):
    def __init__(self, data: Path) -> None:
        corpus = write_corpus(data, shards=1, phrases_per_shard=20_000)
        typesetter = Typesetter(data / "atlas.npz", corpus, torch.device("cpu"))
        supply = islice(batches(typesetter, STRIPS_PER_BATCH), BATCHES)
        self.inputs = ({"image": strips.numpy()} for strips, _ in supply)

    def get_next(self) -> dict[str, np.ndarray] | None:
        return next(self.inputs, None)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="folder with atlas.npz, ko.dic and districts.csv")
    parser.add_argument("exported", type=Path, help="the ONNX file that training wrote")
    parser.add_argument("quantised", type=Path, help="the ONNX file to write")
    args = parser.parse_args()
    quantization.quantize_static(
        args.exported,
        args.quantised,
        Calibration(args.data),
        quant_format=quantization.QuantFormat.QOperator,
        op_types_to_quantize=["Conv", "Relu", "Add"],
        activation_type=quantization.QuantType.QUInt8,
        weight_type=quantization.QuantType.QInt8,
        per_channel=True,
        reduce_range=True,  # Full-range weights overflow on processors without VNNI.
        extra_options={"CalibMovingAverage": True},
    )


if __name__ == "__main__":
    main()
