import { findCourseId } from '@/domain/masterData';
import { OTHER_COURSE_ID, OVERSEAS_COURSE_ID } from '@/domain/race';
import { foldText } from '@/domain/textFolding';
import type { ParseResult } from '@/domain/validation';

export interface CourseCell {
  courseId: string;
  /** The whole text of an overseas course, such as `シャティン（香港）`. Otherwise empty. */
  foreignCourseName: string;
}

/** What surrounds the name in `2回東京12日`, `東　京` and `Tokyo Racecourse`. */
const COURSE_DECORATION_PATTERN = /^第?\d+回|\d+日目?$|racecourse$|\s/g;
const PART_SEPARATOR_PATTERN = /[(),、・/]/;

/** The countries and territories that hold horse races, folded and without spaces or dots. */
const FOREIGN_COUNTRIES = new Set(
  `海外 香港 マカオ 韓国 中国 シンガポール マレーシア インド フィリピン トルコ ドバイ uae アラブ首長国連邦
  サウジ サウジアラビア カタール バーレーン フランス イギリス 英国 アイルランド ドイツ イタリア スペイン
  スウェーデン アメリカ アメリカ合衆国 米国 カナダ ブラジル アルゼンチン チリ ペルー ウルグアイ
  オーストラリア 豪州 ニュージーランド 南アフリカ 仏 英 愛 独 伊 米 加 豪 韓 香 首 沙 仏国 愛国
  overseas hongkong hk macau korea southkorea china singapore malaysia india philippines turkey
  dubai unitedarabemirates saudiarabia ksa qatar bahrain france fr uk gb unitedkingdom greatbritain
  britain england scotland ireland ire germany ger italy spain sweden us usa unitedstates america
  canada brazil argentina chile peru uruguay australia aus newzealand nz southafrica`.split(/\s+/),
);

function findDecoratedCourseId(foldedText: string): string | null {
  return (
    findCourseId(foldedText.replace(COURSE_DECORATION_PATTERN, '')) ?? findCourseId(foldedText)
  );
}

function namesForeignCountry(part: string): boolean {
  return [part, ...part.split(' ')].some((words) =>
    FOREIGN_COUNTRIES.has(words.replace(/[\s.]/g, '')),
  );
}

/** `シャティン（香港）` is an overseas course, and `東京（芝）` and `地方（大井）` are Japanese ones. */
export function parseCourse(text: string): ParseResult<CourseCell, 'required' | 'unknownCourse'> {
  const parts = foldText(text).split(PART_SEPARATOR_PATTERN);
  const courseIds = new Set(parts.flatMap((part) => findDecoratedCourseId(part.trim()) ?? []));
  if (parts.length > 1) {
    courseIds.delete(OVERSEAS_COURSE_ID);
    courseIds.delete(OTHER_COURSE_ID);
  }
  const [courseId] = courseIds;
  // `中山・阪神` names two courses, and is invalid.
  if (courseId !== undefined && courseIds.size === 1) {
    return { isValid: true, value: { courseId, foreignCourseName: '' } };
  }
  return courseId === undefined && parts.some(namesForeignCountry)
    ? { isValid: true, value: { courseId: OVERSEAS_COURSE_ID, foreignCourseName: text } }
    : { isValid: false, reason: text === '' ? 'required' : 'unknownCourse' };
}
