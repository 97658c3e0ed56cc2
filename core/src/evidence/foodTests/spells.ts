import type { Reading } from './readings';

/** How much of a good or bad spell is left a day later. */
const DAILY_PERSISTENCE = 0.8;

/**
 * Weighs values, one for each reading, so that a good or bad spell shared by neighbouring readings counts for little.
 * This multiplies by the inverse of their covariance, in linear time: a Kalman filter forwards, then its smoother
 * backwards (Durbin and Koopman, Time Series Analysis by State Space Methods).
 */
export function spellFilter(readings: readonly Reading[]): (values: readonly number[]) => number[] {
  let uncertainty = 1;
  const steps = readings.map(({ from, to, noise, swing }, index) => {
    const next = readings[index + 1];
    const decay = next ? DAILY_PERSISTENCE ** ((next.from + next.to - from - to) / 48) : 0;
    const variance = swing ** 2 * uncertainty + noise;
    const gain = (decay * uncertainty * swing) / variance;
    uncertainty = (decay ** 2 * uncertainty * noise) / variance + 1 - decay ** 2;
    return { swing, decay, variance, gain };
  });

  return (values) => {
    let spell = 0;
    const surprises = steps.map(({ swing, decay, variance, gain }, index) => {
      const surprise = (values[index] ?? 0) - swing * spell;
      spell = decay * spell + gain * surprise;
      return surprise / variance;
    });
    let later = 0;
    return steps.reduceRight((weighed, { swing, decay, gain }, index) => {
      const value = (weighed[index] ?? 0) - gain * later;
      later = swing * value + decay * later;
      weighed[index] = value;
      return weighed;
    }, surprises);
  };
}
