import type { Line } from '@/types/geo';

export function SimulationBar(_props: { line?: Line }) {
  return null;
}
