/** The value that `share`, 0..1, of `values` lies below. `values` must not be empty. */
export function computeQuantile(values: ArrayLike<number>, share: number): number {
  return new Float64Array(values).sort()[
    Math.min(values.length - 1, Math.floor(share * values.length))
  ];
}
