import { parseKeywordList } from '../text/keywordList';

/** Dose forms that are also everyday words: a tablet computer, a coffee capsule, a baseball cap. */
export const AMBIGUOUS_FORMS = parseKeywordList('tablet, tablets, tabs, tab, capsule, capsules, caps, cap');

export const PHARMACY_KEYWORDS = parseKeywordList(`
  caplets, softgel, softgels, supplement, lozenges, oral suspension, oral solution,
  cough, ointment, eye drops, inhaler, injection, puffs, dosage, dose, doses, physician, doctor, pharmacy, pharmacist,
  chemist, pharma, pharmaceuticals, laboratories, prescription, prescribed, rx, refills, refill, medicine, medicines,
  medication, drug, ndc, usp, ip, composition, excipients, active ingredient, reach of children, by mouth, schedule h,
  each 5 ml, each ml, pain relief, hydrochloride, external use, syp, mfg lic,
  药品, 药物, 药名, 药房, 药店, 药业, 制药, 用药, 外用, 国药准字, 口服, 用法, 用量, 胶囊, 颗粒, 滴眼液, 软膏, 适应症, 功能主治, 不良反应, 禁忌, 处方, 医嘱, 服用
`);

/** Directions with one of these phrases have no fixed schedule. */
export const AS_REQUIRED_KEYWORDS = parseKeywordList(`
  when required, as required, if required, as needed, when needed, if needed, when necessary, if necessary, as necessary,
  prn, p.r.n, sos, while symptoms, if symptoms persist take, 必要时, 需要时, 按需, 疼痛时, 发热时, 发烧时, 發燒時, 痛时, 若持续
`);

/** Words that open dosing directions. */
export const ADMINISTRATION_KEYWORDS = parseKeywordList(`
  take, taken, give, apply, inhale, instill, instil, inject, chew, dissolve, swallow, spray, sig, by mouth, directions,
  once daily, once a day, twice, three times, four times, bid, tid, tds, qid, qds, q6h, q8h, q12h,
  口服, 服用, 用法, 外用, 滴眼, 冲服, 含服, 吸入, 每次, 一次, 每日, 一日,
  每天, 每晚, 早晚, 睡前
`);

/** Lines with these words are not the name of a medicine. */
export const LABEL_BOILERPLATE = parseKeywordList(`
  pharmacy, pharmacist, chemist, hospital, clinic, dr, doctor, patient, mr, mrs, ms, take, apply, give, inhale, each,
  contains, composition, dosage, keep, store, warning, caution, exp, expiry, mfg, mfd, batch, lot, mrp, b.no, qty, quantity,
  refills, ltd, laboratories, taxes, daily, every, exceed, 医院, 药房, 药业, 制药, 公司, 用法, 用量, 每次, 一次, 每日, 一日, 批号, 日期,
  有效期, 姓名, 国药准字, 规格, 成份, 成分
`);

/** Endings of generic drug names, from the stems of the international nonproprietary names. */
export const DRUG_NAME_STEMS = parseKeywordList(`
  cillin, mycin, cycline, oxacin, azole, profen, cetamol, aminophen, statin, formin, olol, opril, sartan, dipine, tidine,
  rizine, tadine, isone, solone, oxetine, traline, thyroxine, azepam, codone, tamol, fenac, proxen, aspirin, alexin, pentin
`);
