import { formatAddress } from '@stylist/domain/salons/address';
import type { Salon } from '@stylist/domain/salons/schema';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { CardList } from '../../ui/layout/card';
import { ExternalLinkRow } from '../../ui/layout/external-link-row';
import { Column } from '../../ui/layout/flex';
import { LabeledValue, Section } from '../../ui/layout/section';
import { getMapUrl } from './map-url';
import { useSalonsTranslation } from './translations';

/** The address, and the phone number and entry instructions if the server has disclosed them. */
export function AccessSection({ salon }: { salon: Salon }): ReactNode {
  const t = useSalonsTranslation();
  const address = formatAddress(salon);
  const phone = salon.phone ?? '';
  const entryInstructions = salon.entryInstructions ?? '';
  return (
    <Section title={t('access.title')}>
      <CardList>
        <ExternalLinkRow
          icon={MapPin}
          label={address}
          description={t('access.openMap')}
          url={getMapUrl(address)}
        />
        {phone !== '' && (
          <ExternalLinkRow
            icon={Phone}
            label={phone}
            description={t('access.call')}
            url={`tel:${phone}`}
          />
        )}
        {entryInstructions !== '' && (
          <Column padding="lg">
            <LabeledValue label={t('access.entryInstructions')} value={entryInstructions} />
          </Column>
        )}
      </CardList>
    </Section>
  );
}
