/** The data of the volume chart. It is for drawing only, so it uses floating-point numbers. */
import { calculateVolume } from '@/lib/calculation/calculate-volume';
import { toDecimal } from '@/lib/calculation/decimal';
import type { SpeciesGroup } from '@/lib/coefficients/coefficient-table';

const MIN_AXIS_DIAMETER_CM = 100;
const AXIS_DIAMETER_STEP_CM = 50;
const FORMULA_SEGMENT_COUNT = 50;

export interface VolumePoint {
  diameterCm: number;
  volumeM3: number;
}

interface VolumeCurve {
  points: VolumePoint[];
  /** The top of the volume axis. Its half is also a round number. */
  axisVolumeM3: number;
}

/** Returns the end of a diameter axis that includes `diameterCm`. */
export function getAxisDiameter(diameterCm: number): number {
  const steppedDiameter = Math.ceil(diameterCm / AXIS_DIAMETER_STEP_CM) * AXIS_DIAMETER_STEP_CM;
  return Math.max(MIN_AXIS_DIAMETER_CM, steppedDiameter);
}

export function buildVolumeCurve(group: SpeciesGroup, axisDiameterCm: number): VolumeCurve {
  const points = listCurvePoints(group, axisDiameterCm);
  const maxVolume = Math.max(...points.map(({ volumeM3 }) => volumeM3)) || 1;
  const step = 2 * 10 ** Math.floor(Math.log10(maxVolume / 2.5));
  return { points, axisVolumeM3: Number((Math.ceil(maxVolume / step) * step).toPrecision(3)) };
}

function listCurvePoints(group: SpeciesGroup, axisDiameterCm: number): VolumePoint[] {
  if ('diameterClasses' in group) {
    return group.diameterClasses.flatMap(({ maxDiameterCm, volumeM3 }, index, classes) => {
      const startCm = classes[index - 1]?.maxDiameterCm ?? 0;
      const endCm = Math.min(maxDiameterCm ?? axisDiameterCm, axisDiameterCm);
      if (startCm >= axisDiameterCm) return [];
      return [startCm, endCm].map((diameterCm) => ({ diameterCm, volumeM3 }));
    });
  }
  return Array.from({ length: FORMULA_SEGMENT_COUNT + 1 }, (_, index) => {
    const diameterCm = (index * axisDiameterCm) / FORMULA_SEGMENT_COUNT;
    const { unroundedVolumeM3 } = calculateVolume(group, toDecimal(diameterCm));
    return { diameterCm, volumeM3: Number(unroundedVolumeM3) };
  });
}
