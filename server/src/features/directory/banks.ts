import type { DirectoryEntry } from '@stylist/domain/directory/schema';
import banksByCode, { type ZenginEntry } from 'zengin-code';

const JAPAN_POST_BANK_CODE = '9900';

// The source omits the suffixes 銀行 and 支店. Codes below 1000 are banks; the names of other
// institutions already end in their type, such as 信金 or 農協.
function getBankName({ code, name }: ZenginEntry): string {
  const isBank = code < '1000' || code === JAPAN_POST_BANK_CODE;
  return (isBank && !name.endsWith('銀行') ? `${name}銀行` : name).normalize('NFKC');
}

function getBranchName({ name }: ZenginEntry): string {
  const hasSuffix = /(本店|支店|営業部|本部|本所|支所|出張所|センター)$/.test(name);
  return (hasSuffix ? name : `${name}支店`).normalize('NFKC');
}

function toEntries(
  entriesByCode: Record<string, ZenginEntry>,
  getName: (entry: ZenginEntry) => string,
): DirectoryEntry[] {
  return Object.values(entriesByCode)
    .sort((left, right) => Number(left.code) - Number(right.code))
    .map((entry) => ({
      name: getName(entry),
      keywords: `${entry.hira} ${entry.roma} ${entry.code}`,
    }));
}

const bankEntries = toEntries(banksByCode, getBankName);
const banksByName = new Map(Object.values(banksByCode).map((bank) => [getBankName(bank), bank]));

export function listBanks(): DirectoryEntry[] {
  return bankEntries;
}

export function listBranches(bankName: string): DirectoryEntry[] {
  return toEntries(banksByName.get(bankName)?.branches ?? {}, getBranchName);
}
