import type { Draft } from '../diary/records';

export const sampleDiary = (_now: number): Draft[] => [];
