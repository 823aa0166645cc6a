export const SAMPLE_TEACHERS = [
  { email: 'teacher@kayoeru.test', alias: 'つるかめ先生', subjects: ['算数'], capacity: 5 },
  { email: 'shiori@kayoeru.test', alias: 'しおり先生', subjects: ['国語', '作文'], capacity: 4 },
  { email: 'compass@kayoeru.test', alias: 'コンパス先生', subjects: ['志望校選び', '併願'], capacity: 3 },
  { email: 'prism@kayoeru.test', alias: 'プリズム先生', subjects: ['理科'], capacity: 2 },
  { email: 'haniwa@kayoeru.test', alias: 'はにわ先生', subjects: ['社会', '適性検査'], capacity: 0 },
] as const;

export type TeacherAlias = (typeof SAMPLE_TEACHERS)[number]['alias'];
