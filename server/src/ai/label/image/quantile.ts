export function getQuantile(values: number[], fraction: number): number {
  return (
    Float64Array.from(values).sort()[Math.floor(values.length * fraction)] ?? 0
  );
}
