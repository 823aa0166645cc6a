import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { ImportRefusal } from '@kayoeru/server/domains/import/report';
import { type ImportOptions, importPaths } from '@kayoeru/server/domains/import/service';
import { openEmbeddedDatabase } from '../stand-ins/embedded-database';

export type Files = Record<string, string | Uint8Array>;

/** A clean file of each table. Its schools are made up, with names built as real ones are. */
export const CLEAN_FILES = {
  'stations.csv': `id,name,kana,romaji,prefecture,lat,lng
S1,若葉台,わかばだい,Wakabadai,tokyo,35.70,139.70
S2,小川町,おがわまち,,tokyo,35.72,139.75
S3,小川町,おがわまち,,saitama,36.05,139.26
`,
  'lines.csv': `line_id,line,color,position,station_id
L1,若葉線,#1D61E7,1,S1
L1,若葉線,#1D61E7,2,S2
`,
  'schools.csv': `id,name,short_name,prefecture,type,gender,lat,lng,official_url,class_start,has_returnee_exam,top_uni_pass_rate
A,暁成中学校,,tokyo,private,boys,35.721,139.751,https://gyosei.example/,08:10,false,12.5
B,櫻應義塾中等部,櫻應中等部,tokyo,private,coed,35.701,139.701,,08:30,true,
C,櫻應義塾普通部,,kanagawa,private,boys,35.55,139.64,,,,
D,東京都立若葉台中等教育学校,若中,tokyo,public,coed,35.702,139.702,,,,7
E,髙嶺大学附属女子中学校,,chiba,national,girls,35.6,140.1,,,,
`,
  'access.csv': `school,station,mode,minutes
A,S2,walk,8
B,S1,bus,15
`,
  'exams.csv': `school,date,label,slot,sex,returnee,subjects,yotsuya,sapix
A,2027-02-01,第1回,am,,false,four,71,67.5
B,2027-02-01,第1回,pm,girls,false,two/four,55,
B,2026-12-06,帰国生,am,,true,other,,
D,2027-02-03,一般枠,am,,false,aptitude,,60
`,
  'scores.csv': `school,year,scale,score
A,2025,yotsuya,70
A,2026,yotsuya,71
A,2025,sapix,66
A,2026,sapix,67.5
B,2026,yotsuya,55
`,
  'placements.csv': `school,year,category,university,count,graduates
A,2025,,東京大学,150,400
A,2026,,東京大学,0,396
A,2025,GMARCH,,1062,400
A,2026,GMARCH,,98,396
`,
  'events.csv': `school,title,type,starts_at,ends_at,venue,booking_opens_at,booking_closes_at,booking_url,capacity_status
A,学校説明会,info_session,2027-06-12T10:00:00+09:00,2027-06-12T12:00:00+09:00,講堂,2027-05-12T09:00:00+09:00,2027-06-10,https://gyosei.example/book,full
A,暁祭,festival,2027-09-18,2027-09-19,,,,,
B,入試体験会,trial_exam,2028-01-08T14:30:00+09:00,,,2027-12-01,,,available
`,
  'sources.csv': `school,url,kind,selector
A,https://gyosei.example/events,events,#main
A,https://gyosei.example/news,news,
`,
  'interviews.csv': `school,title,grad_year,body,published_at
A,六年間の部活動,2024,"一段落目です。
二段落目には、""引用"" と , があります。",2026-04-01
`,
  'teachers.csv': `email,alias,subjects,capacity
sato@kayoeru.test,さとう先生,算数/理科,3
`,
};

export async function writeFiles(folder: string, files: Files) {
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), content);
  }
}

const TABLES = `teachers profiles interviews sources events graduating_classes placement_histories score_histories
  exam_sessions access_routes schools line_stops lines stations timetable_feeds map_layers`.split(/\s+/);
const GENERATED_ID = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

/** An in-memory database into which files, given by name and content, are imported. */
export async function openImportRig() {
  const database = await openEmbeddedDatabase();
  const root = await mkdtemp(join(tmpdir(), 'kayoeru-import-'));
  const query = async (text: string) => (await database.query(text)).rows as any[];

  /** Imports the folder that holds the files or, with `named`, the files themselves. Messages lose the folder's name. */
  async function attempt(files: Files, { named, ...options }: ImportOptions & { named?: boolean } = {}) {
    const folder = await mkdtemp(join(root, 'files-'));
    await writeFiles(folder, files);
    const paths = named ? Object.keys(files).map((name) => join(folder, name)) : [folder];
    const shorten = (lines: readonly string[]) => lines.map((line) => line.replaceAll(`${folder}/`, ''));
    try {
      const report = await importPaths(database.db, paths, { today: '2027-01-07', ...options });
      return { ...report, notes: shorten(report.notes), problems: [] };
    } catch (error) {
      if (error instanceof ImportRefusal) return { problems: shorten(error.problems) };
      throw error;
    }
  }

  return {
    db: database.db,
    query,
    attempt,
    async load(...args: Parameters<typeof attempt>) {
      const result = await attempt(...args);
      if (result.problems.length > 0) throw new Error(result.problems.join('\n'));
      return result;
    },
    /** Everything that imports write, without generated ids and times. */
    async contents() {
      const contents: Record<string, string[]> = {};
      for (const table of TABLES) {
        const rows = await query(`select (to_jsonb(t) - 'created_at' - 'updated_at')::text as row from ${table} t`);
        contents[table] = rows.map(({ row }) => row.replace(GENERATED_ID, '') as string).sort();
      }
      return contents;
    },
    clear: () => query(TABLES.map((table) => `delete from ${table}`).join(';')),
    async close() {
      await database.close();
      await rm(root, { recursive: true });
    },
  };
}
