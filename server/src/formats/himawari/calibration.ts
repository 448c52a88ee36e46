/** What turns an infrared band's counts into temperatures. Constants are in SI units. */
export interface Calibration {
  wavelengthM: number;
  /** For a faulty pixel, and for one outside the scan. */
  noDataCounts: number[];
  /** From counts to radiance in W/(m² sr µm). */
  gain: number;
  offset: number;
  /** A polynomial that allows for the width of the band. */
  correction: [number, number, number];
  lightSpeed: number;
  planck: number;
  boltzmann: number;
}

const COLDEST_KELVIN = 100;
const HOTTEST_KELVIN = 450;

/** Brightness temperature by Planck's law; NaN for no data, or for what nothing on Earth gives. */
export const kelvinOf = (calibration: Calibration, count: number): number => {
  const { wavelengthM, gain, offset, lightSpeed, planck, boltzmann, correction } = calibration;
  const radiance = (gain * count + offset) * 1e6;
  if (!(radiance > 0) || calibration.noDataCounts.includes(count)) return NaN;
  const effective =
    (planck * lightSpeed) /
    (boltzmann * wavelengthM) /
    Math.log((2 * planck * lightSpeed ** 2) / (wavelengthM ** 5 * radiance) + 1);
  const kelvin = correction[0] + correction[1] * effective + correction[2] * effective ** 2;
  return kelvin > COLDEST_KELVIN && kelvin < HOTTEST_KELVIN ? kelvin : NaN;
};
