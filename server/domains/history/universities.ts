import { PLACEMENT_CATEGORIES } from '@kayoeru/contract/history';
import { spellingKey } from '../../core/search-key';

const [TOP, SOKEI, GMARCH, OTHER] = PLACEMENT_CATEGORIES;

/** Each university's own name, then what else it is called. Any of them may end in 大学, in 大 or in neither. */
const MEMBERS: Record<string, [string, ...string[]][]> = {
  [TOP]: [
    ['東京大学', '東大', 'Tokyo'],
    ['京都大学', '京大', 'Kyoto'],
    ['一橋大学', '一ツ橋', 'Hitotsubashi'],
    ['東京科学大学', '科学大', '東科大', 'Institute of Science Tokyo', 'Science Tokyo'],
    ['東京工業大学', '東工大', '東京工大', 'Tokyo Institute of Technology', 'Tokyo Tech'],
    ['東京医科歯科大学', '医科歯科大', '東京医歯大', '東医歯大', 'Tokyo Medical and Dental'],
  ],
  [SOKEI]: [
    ['早稲田大学', '早大', 'Waseda'],
    ['慶應義塾大学', '慶應', '慶大', 'Keio'],
    ['上智大学', 'Sophia'],
    ['東京理科大学', '理科大', '東理大', '東京理大', 'Tokyo University of Science'],
  ],
  [GMARCH]: [
    ['学習院大学', 'Gakushuin'],
    ['明治大学', '明大', 'Meiji'],
    ['青山学院大学', '青学', '青山', 'Aoyama Gakuin'],
    ['立教大学', '立大', 'Rikkyo'],
    ['中央大学', '中大', 'Chuo'],
    ['法政大学', '法大', 'Hosei'],
  ],
};

function stemOf(name: string): string {
  return spellingKey(name).replace(/^(the)?universityof|(大学?|university)$/g, '');
}

const KNOWN = new Map(
  Object.entries(MEMBERS).flatMap(([category, universities]) =>
    universities.flatMap((names) => names.map((name) => [stemOf(name), { name: names[0], category }] as const)),
  ),
);

/** One spelling for a university: 東大 and 東京 give 東京大学. Any other name stays as it is written. */
export function standardUniversityName(written: string): string {
  return KNOWN.get(stemOf(written))?.name ?? written;
}

const FACULTY = /\(.*|(?<=大学).+|(?<=大)[\s・文理医法経商工].*/;
const JUNIOR_COLLEGE = /短期|短大/;

/** A faculty counts with its university, as in 東大理三 or 慶應義塾大学（医）. A junior college does not. */
export function categoryOf(university: string): string {
  if (JUNIOR_COLLEGE.test(university)) return OTHER;
  return KNOWN.get(stemOf(university.normalize('NFKC').replace(FACULTY, '')))?.category ?? OTHER;
}
