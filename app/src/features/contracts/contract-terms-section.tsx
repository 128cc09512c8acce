import type { Contract } from '@stylist/domain/contracts/schema';
import { parseTerms } from '@stylist/domain/contracts/terms';
import type { ReactNode } from 'react';
import { CardList } from '../../ui/layout/card';
import { Column } from '../../ui/layout/flex';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useContractsTranslation } from './translations';

/** The salon's name, address and terms, as they were frozen at the offer. */
export function ContractTermsSection({ contract }: { contract: Contract }): ReactNode {
  const t = useContractsTranslation();
  return (
    <Section title={t('terms')}>
      <CardList>
        <Column padding="lg">
          <Text bold>{contract.salonName}</Text>
          <Text variant="support" color="muted">
            {contract.salonAddress}
          </Text>
        </Column>
        <Column padding="lg">
          {parseTerms(contract.termsSnapshot).map(({ type, text }, index) => {
            const isHeading = type === 'subheading';
            return (
              <Text
                key={index}
                variant="prose"
                bold={isHeading}
                selectable
                style={isHeading && index > 0 && { marginTop: SPACE.lg }}
              >
                {text}
              </Text>
            );
          })}
        </Column>
      </CardList>
    </Section>
  );
}
