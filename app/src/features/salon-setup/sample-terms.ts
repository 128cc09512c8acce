import type { Language } from '@stylist/domain/text/language';

// The parties are named as in the contract PDF, which prints their details above these terms.
// Prices, hours and the cutoff are referred to rather than stated, so that they cannot go stale.

const JAPANESE_TERMS = `サロン（以下「甲」）と美容師（以下「乙」）は、甲の店舗の席および設備の利用（面貸し）について、次のとおり契約する。

第1条（目的）
甲は、乙が自らの顧客に美容の施術を行うため、予約された時間に限り、席、シャンプー台その他甲が指定する設備（以下「本施設」）を乙に利用させる。

第2条（当事者の関係）
1. 乙は独立した事業者であり、施術の内容、料金および業務の日時を自ら決定する。施術の売上は乙に帰属する。
2. 本契約は雇用契約または建物の賃貸借契約ではなく、乙は本施設を独占して占有する権利を持たない。

第3条（資格と法令の遵守）
1. 乙は有効な美容師免許を保持し、甲の求めに応じて免許証を提示する。
2. 甲および乙は美容師法その他の法令を守り、乙は保健所への届出に必要な書類の提出に協力する。

第4条（予約）
1. 乙は、アプリから15分単位で席を予約する。予約時間には準備と片付けの時間を含む。
2. 乙は、予約した席を第三者に利用させてはならない。

第5条（利用料）
1. 利用料は、予約時にアプリに表示された金額（消費税込）とし、水道光熱費を含む。
2. 甲は毎月末日に利用料を締めて請求し、乙は請求書に記載の期日までに甲の指定する方法で支払う。振込手数料は乙の負担とする。

第6条（キャンセル）
1. 乙は、予約時に表示された期限まで、無料で予約を取り消すことができる。期限後は、利用の有無にかかわらず利用料を支払う。
2. 甲は、設備の故障その他やむを得ない事情があるときは、理由を示して予約を取り消すことができる。この場合、利用料は発生しない。

第7条（器具と衛生管理）
1. 施術に使う器具および薬剤は、別の合意がない限り乙が用意する。
2. 乙は甲の利用ルールに従い、器具を消毒し、利用後は本施設を清掃して元の状態に戻す。

第8条（責任）
1. 乙の施術により生じた事故および顧客との紛争は、乙が自らの責任と費用で解決する。ただし、本施設の不備など甲の責めに帰すべき事由による場合を除く。
2. 甲または乙は、故意または過失により相手方に損害を与えたときは、これを賠償する。
3. 乙は、本契約の期間中、施術に関する賠償責任保険に加入する。

第9条（顧客情報と秘密の保持）
甲および乙は、それぞれの顧客の個人情報を自ら管理し、本契約を通じて知った相手方の顧客情報および営業上の秘密を、契約の終了後も利用または開示しない。

第10条（反社会的勢力の排除）
甲および乙は、自らが暴力団その他の反社会的勢力ではなく、これらと関係を持たないことを確約する。

第11条（期間と解約）
1. 本契約の期間は署名の日から1年とし、満了の30日前までに申し出がなければ、同じ条件で1年ずつ更新する。
2. 甲または乙は、30日前までに通知して本契約を解約できる。
3. 相手方が本契約に違反し、催告しても改めないとき、または前条に違反したときは、直ちに本契約を解除できる。

第12条（協議と管轄）
本契約は日本法に準拠する。定めのない事項は甲乙が誠実に協議して決め、訴訟は甲の所在地を管轄する地方裁判所または簡易裁判所を第一審の専属的合意管轄裁判所とする。`;

const ENGLISH_TERMS = `The Salon and the Hairdresser agree to the following terms for the use of the Salon's seats and equipment (chair rental).

Article 1. Purpose
The Salon lets the Hairdresser use a seat, the shampoo stations and other equipment that it designates (the "Facilities") during booked times only, to serve the Hairdresser's own clients.

Article 2. Relationship
1. The Hairdresser runs an independent business, decides their own services, prices and working times, and keeps their own takings.
2. This agreement is neither employment nor a lease of premises, and gives no exclusive possession of the Facilities.

Article 3. Licence and compliance
1. The Hairdresser holds a valid beautician licence and shows it on request.
2. Both parties comply with the Cosmetologists Act and other laws. The Hairdresser supplies the documents that the Salon needs for filings with the public health centre.

Article 4. Bookings
1. The Hairdresser books seats in the app, in 15-minute units. Booked time includes setting up and cleaning.
2. The Hairdresser does not let another person work at a booked seat.

Article 5. Fees
1. The fee is the amount shown in the app at the time of booking. It includes consumption tax and utilities.
2. The Salon invoices each calendar month's fees. The Hairdresser pays by the date on the invoice, by the method that the Salon specifies, and bears any transfer charges.

Article 6. Cancellation
1. The Hairdresser may cancel free of charge until the deadline shown at the time of booking. After it, the fee is due whether or not the seat is used.
2. The Salon may cancel a booking for an unavoidable cause, such as equipment failure, stating the reason. No fee is then due.

Article 7. Tools and hygiene
1. Unless agreed otherwise, the Hairdresser supplies their own tools and products.
2. The Hairdresser follows the Salon's rules, disinfects tools, and leaves the Facilities clean and as they were found.

Article 8. Liability
1. The Hairdresser resolves, at their own cost, accidents and client disputes that arise from their services, unless the cause is attributable to the Salon, such as a defect in the Facilities.
2. Each party compensates the other for damage that it causes intentionally or negligently.
3. The Hairdresser keeps professional liability insurance throughout the term.

Article 9. Client data and confidentiality
Each party manages the personal data of its own clients. Neither uses or discloses the other's client data or trade secrets, during or after the term.

Article 10. Exclusion of antisocial forces
Each party warrants that it is not, and has no ties to, an organised crime group or other antisocial force.

Article 11. Term and termination
1. This agreement runs for one year from signing. It renews yearly on the same terms unless a party objects at least 30 days before it expires.
2. Either party may end it with 30 days' notice.
3. Either party may end it immediately if the other breaches Article 10, or fails to remedy another breach after notice.

Article 12. Governing law
Japanese law governs this agreement. The parties settle matters that it does not cover in good faith. The district or summary court for the Salon's address has exclusive jurisdiction in the first instance.`;

/** The contract terms with which a new salon's form starts. */
export const SAMPLE_TERMS: Record<Language, string> = { ja: JAPANESE_TERMS, en: ENGLISH_TERMS };

export function isSampleTerms(terms: string): boolean {
  return Object.values(SAMPLE_TERMS).includes(terms);
}
