import type { SampleSalon } from './salons';

const COMMON_RULES = [
  'シャンプー台、タオル、ドライヤーは無料でお使いいただけます。',
  'ハサミと薬剤はご持参ください。',
  '準備と片付けは予約時間内にお願いします。',
  'ご利用後は席まわりを清掃し、器具を消毒してください。',
];

export function buildRules({ houseRule }: SampleSalon): string {
  return [houseRule, ...COMMON_RULES].map((rule) => `・${rule}`).join('\n');
}

export function buildContractTerms({ listing }: SampleSalon): string {
  return `${listing.name}（以下「甲」）と利用者（以下「乙」）は、席の利用について次のとおり契約する。本書は動作確認用の見本である。

第1条（目的）
甲は、乙が自己の顧客に美容の施術を行うため、予約された時間に限り席と共用設備を利用させる。

第2条（独立性）
乙は独立した事業者であり、甲との間に雇用関係は生じない。施術の内容と料金は乙が定める。

第3条（利用料）
利用料は15分あたり${listing.pricePerSlotYen}円（税込）とする。乙は毎月末日締めの利用料を請求書に記載の期日までに支払う。

第4条（キャンセル）
乙は、利用開始の${listing.cancelCutoffHours}時間前まで無料で予約を取り消すことができる。

第5条（免許と衛生）
乙は有効な美容師免許を保持し、美容師法と甲の利用ルールを守る。

第6条（損害の賠償）
乙の施術または設備の使用により生じた損害は、乙がその責任で賠償する。

第7条（解約）
甲と乙は、30日前までに通知することで本契約を解約できる。`;
}
