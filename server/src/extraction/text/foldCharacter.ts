/** Each entry is a character followed by the character that it is compared as. */
const LATIN_CONFUSIONS = '0o 1i li |i !i 5s';
const TRADITIONAL_FORMS = `
  車车 發发 開开 時时 間间 號号 碼码 機机 場场 門门 飛飞 鐵铁 臺台 單单 廂厢 檢检 達达 點点 廳厅 電电 會会 館馆
  價价 約约 預预 診诊 醫医 藥药 質质 產产 製制 賞赏 個个 飯饭 後后 顆颗 錠锭 膠胶 繳缴 費费 帳账 賬账 額额 應应
  總总 計计 據据 戶户 稅税 氣气 貨货 遞递 櫃柜 驛驿 領领 營营 業业 週周 鐘钟 餘余 熱热 淨净 於于 處处 請请 運运
  強强 廠厂 標标 準准 確确 認认 驗验 證证 兩两 為为 過过 長长 還还 銀银 務务 無无 線线 專专 掛挂 來来 鳥鸟 豐丰
`;

const FOLDED_CHARACTERS = new Map(
  `${LATIN_CONFUSIONS} ${TRADITIONAL_FORMS}`
    .trim()
    .split(/\s+/)
    .map((pair) => [pair.charAt(0), pair.charAt(1)]),
);

const SIGNIFICANT_CHARACTER = /[\p{L}\p{N}\n]/u;

function computeFoldedCharacter(character: string): string | undefined {
  const lowerCase = character.toLowerCase().charAt(0);
  return FOLDED_CHARACTERS.get(lowerCase) ?? (SIGNIFICANT_CHARACTER.test(lowerCase) ? lowerCase : undefined);
}

const ASCII_TABLE = Array.from({ length: 128 }, (_, code) =>
  computeFoldedCharacter(String.fromCharCode(code)),
);

/** Maps a character to the form in which keywords are compared; undefined for spaces and punctuation. */
export function foldCharacter(character: string): string | undefined {
  const code = character.charCodeAt(0);
  return code < ASCII_TABLE.length ? ASCII_TABLE[code] : computeFoldedCharacter(character);
}
