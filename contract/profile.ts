import { z } from 'zod';
import { ScoreScale, Sex } from './exam';
import { RecordId, saying } from './input';
import { Language } from './language';
import { Station } from './station';
import { type ClockTime, Timestamp, toClockTime, toMinutes } from './time';

export const ROLES = ['parent', 'teacher'] as const;

export const DEFAULT_START_TIME: ClockTime = '08:15';

/** 07:00 to 09:30, in steps of five minutes. */
export const START_TIMES: readonly ClockTime[] = Array.from({ length: 31 }, (_, step) =>
  toClockTime(toMinutes('07:00') + step * 5),
);

const UsualStartTime = z.string().refine(
  (time) => START_TIMES.includes(time),
  saying({
    en: 'Choose a time from 07:00 to 09:30, in steps of five minutes.',
    ja: '07:00〜09:30の間で、5分刻みの時刻を選んでください。',
  }),
);

/** The switches of Settings that decide which notifications go out. */
export const NotificationCategories = z.object({
  notifySeats: z.boolean(),
  notifyBooking: z.boolean(),
  notifyNewEvents: z.boolean(),
  notifyChanges: z.boolean(),
  notifyAnswers: z.boolean(),
  digestEnabled: z.boolean(),
  /** Urgent alerts that no device has shown also go by e-mail. */
  emailFallback: z.boolean(),
});
export type NotificationCategories = z.infer<typeof NotificationCategories>;

const EditableFields = NotificationCategories.extend({
  homeStationId: RecordId,
  scoreScale: ScoreScale,
  schoolStartTime: UsualStartTime,
  childSex: Sex.nullable(),
  language: Language,
  pushToken: z.string().max(500).nullable(),
});

export const Profile = EditableFields.extend({
  id: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  /** Null until onboarding ends. */
  homeStationId: z.string().nullable(),
  homeStation: Station.nullable(),
  createdAt: Timestamp,
});
export type Profile = z.infer<typeof Profile>;

export const ProfileChanges = EditableFields.partial();
export type ProfileChanges = z.infer<typeof ProfileChanges>;
