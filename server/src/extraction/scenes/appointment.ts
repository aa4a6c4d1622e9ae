import type { TextPage } from '../../ocr/TextLine';
import { findVenue } from '../admission/details';
import { assumeAfternoon, findStart, isUpcoming } from '../admission/findStart';
import { APPOINTMENT_CONTEXT_KEYWORDS, APPOINTMENT_KEYWORDS } from '../admission/keywords';
import { buildReminder, formatNote } from '../buildReminder';
import type { CaptureContext, SceneMatch } from '../Scene';
import { getLanguage, toTitleCase } from '../text/formatText';
import { findLabelledName } from '../text/headings';
import { parseKeywordList } from '../text/keywordList';
import { countKeywords, hasKeyword } from '../text/keywords';
import { getPageText, removeProse } from '../text/layout';

const TEXTS = {
  en: { appointment: 'Appointment', separator: ': ', clinician: 'With', department: 'Department' },
  zh: { appointment: '预约', separator: '：', clinician: '医生', department: '科室' },
};
const CLINICIAN_LABELS = parseKeywordList('clinician, provider, consultant, stylist, 医生, 医师');
const DEPARTMENT_LABELS = parseKeywordList('科室, 科别');
// "Dr. Anna Patel"
const DOCTOR = /\bD[rR]\.? ?(?:[A-Z]\.? )?[A-Z][A-Za-z'-]+(?: [A-Z][a-z'-]+)?/;
const EARLIEST_MORNING_HOUR = 7;

/** Appointment cards, letters and confirmation messages. */
export default function extractAppointment(page: TextPage, context: CaptureContext): SceneMatch | undefined {
  const pageText = getPageText(page);
  const hasSubject = hasKeyword(pageText, APPOINTMENT_KEYWORDS);
  const contextKeywordCount = countKeywords(pageText, APPOINTMENT_CONTEXT_KEYWORDS);
  const printedStart = hasSubject || contextKeywordCount > 0 ? findStart(page, context) : undefined;
  if (!printedStart) return undefined;
  const start = assumeAfternoon(printedStart, EARLIEST_MORNING_HOUR);
  const isComplete = start.hasPrintedDate && start.time !== undefined;
  if (!(hasSubject && isComplete) && !isUpcoming(start, context)) return undefined;
  if (!hasSubject && !isComplete) return undefined;

  const texts = TEXTS[getLanguage(context.locale)];
  const venue = findVenue(page);
  const captionPage = removeProse(page);
  const doctor = DOCTOR.exec(pageText)?.[0];
  const clinician = doctor
    ? toTitleCase(doctor).replace(/^DR/, 'Dr')
    : findLabelledName(captionPage, CLINICIAN_LABELS);
  const subject = venue ?? clinician;
  const item = buildReminder(
    {
      title: subject ? `${texts.appointment}${texts.separator}${subject}` : texts.appointment,
      date: start.date,
      time: start.time,
      category: 'general',
      placeName: venue,
      note: formatNote([
        [texts.department, findLabelledName(captionPage, DEPARTMENT_LABELS)],
        [texts.clinician, clinician],
      ]),
    },
    { date: start.isDateUncertain, time: start.isTimeUncertain },
  );
  if (!hasSubject || !isComplete) return { items: [item], score: start.hasPrintedDate ? 0.55 : 0.3 };
  return { items: [item], score: venue || contextKeywordCount > 0 ? 0.89 : 0.65 };
}
