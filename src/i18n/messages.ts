import * as en from './en';
import * as zh from './zh';

export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The keys of an English area, without the singular forms, which Chinese does not have. */
export type Translation<Source> = {
  [
    Key in keyof Source as Exclude<Key, `${string}_one`>
  ]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

type Areas = typeof en;
type SharedGroup = 'errors' | 'actions';
type GroupKey<Area, Group extends SharedGroup> =
  Area extends Record<Group, infer Entries> ? keyof Entries : never;

/** Each area's messages, and the error sentences and audit log labels of all areas, each merged into one group. */
export type Messages = Areas & {
  [Group in SharedGroup]: Record<GroupKey<Areas[keyof Areas], Group>, string>;
};

function mergeAreas(areas: Translation<Areas>): Messages {
  const mergeGroup = (group: SharedGroup): object =>
    Object.assign(
      {},
      ...Object.values(areas).map(area => Reflect.get(area, group)),
    );
  return {
    ...areas,
    errors: mergeGroup('errors'),
    actions: mergeGroup('actions'),
  } as Messages;
}

export const MESSAGES: Record<Language, Messages> = {
  en: mergeAreas(en),
  zh: mergeAreas(zh),
};
