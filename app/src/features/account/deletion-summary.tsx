import type { DeletionPreview } from '@stylist/domain/account/schema';
import type { Role } from '@stylist/domain/auth/schema';
import type { Side } from '@stylist/domain/parties';
import { formatYen } from '@stylist/domain/text/format';
import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import FileX from 'lucide-react-native/icons/file-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { Notice } from '../../ui/feedback/notice';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { useDeletionTranslation } from './deletion-translations';

const BALANCE_FIELDS = ['unbilledYen', 'unpaidYen'] as const;
const CANCELLATION_ROWS = [
  { field: 'futureBookingCount', icon: CalendarX },
  { field: 'pendingApplicationCount', icon: Undo2 },
  { field: 'signedContractCount', icon: FileX },
] as const;

/** Returns the party that ends with the account, or `staff` if only the account ends. */
function getDeletionScope(role: Role, { closesSalon }: DeletionPreview): Side | 'staff' {
  if (role === 'hairdresser') return 'hairdresser';
  return closesSalon ? 'salon' : 'staff';
}

/** What deleting the account cancels, erases and keeps. */
export function DeletionSummary({ preview }: { preview: DeletionPreview }): ReactNode {
  const t = useDeletionTranslation();
  const scope = getDeletionScope(useCurrentUser().role, preview);
  return (
    <>
      <Notice tone="warn" message={t(`scopes.${scope}.warning`)} />
      {scope !== 'staff' && (
        <>
          <BalanceSection preview={preview} side={scope} />
          <CancellationSection preview={preview} side={scope} />
        </>
      )}
      <CardList>
        <ListRow icon={Eraser} label={t('erased')} description={t(`scopes.${scope}.erased`)} />
        <ListRow icon={Archive} label={t('kept')} description={t(`scopes.${scope}.kept`)} />
      </CardList>
    </>
  );
}

interface PartySectionProps {
  preview: DeletionPreview;
  side: Side;
}

function BalanceSection({ preview, side }: PartySectionProps): ReactNode {
  const t = useDeletionTranslation();
  if (BALANCE_FIELDS.every((field) => preview[field] === 0)) return null;
  return (
    <Section title={t('balance.title')} description={t(`scopes.${side}.balance`)}>
      <CardList>
        {BALANCE_FIELDS.map((field) => (
          <ListRow
            key={field}
            label={t(`balance.${field}`)}
            accessory={<Text variant="heading">{formatYen(preview[field])}</Text>}
          />
        ))}
      </CardList>
    </Section>
  );
}

function CancellationSection({ preview, side }: PartySectionProps): ReactNode {
  const t = useDeletionTranslation();
  return (
    <Section title={t('cancelled.title')} description={t(`scopes.${side}.cancelled`)}>
      <CardList>
        {CANCELLATION_ROWS.map(({ field, icon }) => (
          <ListRow
            key={field}
            icon={icon}
            label={t(`cancelled.${field}`)}
            accessory={
              <Text bold color={preview[field] > 0 ? 'danger' : 'muted'}>
                {t('cancelled.count', { count: preview[field] })}
              </Text>
            }
          />
        ))}
      </CardList>
    </Section>
  );
}
