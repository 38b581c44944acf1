import {
  fromKg,
  fromKm,
  roundTo,
  toKm,
  type DistanceUnit,
  type WeightUnit,
} from '@/domain/units/units';
import { t } from '@/i18n';

/** 2450 becomes "2,450". Not `Intl`, whose every call crosses into Java on Android. */
export const thousandsText = (value: number): string =>
  String(Math.round(value) || 0).replace(/\B(?=(\d{3})+$)/g, ',');

/** A weight's number alone, in the athlete's unit: "107.5". */
export const weightFigure = (kg: number, unit: WeightUnit): string =>
  String(roundTo(fromKg(kg, unit), unit === 'kg' ? 0.01 : 0.1));

export const weightText = (kg: number, unit: WeightUnit): string =>
  t('common.amount', { value: weightFigure(kg, unit), unit: t(`common.unit.${unit}`) });

export const distanceFigure = (km: number, unit: DistanceUnit, step = 0.1): string =>
  String(roundTo(fromKm(km, unit), step));

export const distanceText = (km: number, unit: DistanceUnit, step = 0.1): string =>
  t('common.amount', { value: distanceFigure(km, unit, step), unit: t(`common.unit.${unit}`) });

/** "45:30" or "1:05:00". */
export function clockText(totalSeconds: number): string {
  const seconds = Math.round(totalSeconds);
  const hours = Math.floor(seconds / 3600);
  const parts = [...(hours ? [hours] : []), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part, i) => String(part).padStart(i ? 2 : 1, '0')).join(':');
}

/** "45 min" or "1 h 5 min". */
export function minutesText(totalMinutes: number): string {
  const minutes = Math.round(totalMinutes);
  if (minutes < 60) return t('common.minutes', { minutes });
  const parts = { hours: Math.floor(minutes / 60), minutes: minutes % 60 };
  return t(parts.minutes ? 'common.hoursMinutes' : 'common.hours', parts);
}

export const paceFigure = (secPerKm: number, unit: DistanceUnit): string =>
  clockText(secPerKm * toKm(1, unit));

export const paceText = (secPerKm: number, unit: DistanceUnit): string =>
  t('common.pace', { time: paceFigure(secPerKm, unit), unit: t(`common.unit.${unit}`) });
