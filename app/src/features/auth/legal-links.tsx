import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../ui/controls/button';
import { CardList } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import { useLegalLinks } from './queries';
import { useAuthTranslation } from './translations';

const LINK_NAMES = ['termsUrl', 'privacyUrl'] as const;

/** Returns the props of a control for each document that the operator has configured. */
function useLegalDocuments(): { label: string; onPress: () => void }[] {
  const t = useAuthTranslation();
  const { data: links } = useLegalLinks();
  return LINK_NAMES.flatMap((name) => {
    const url = links?.[name];
    return url ? [{ label: t(`legal.${name}`), onPress: () => void Linking.openURL(url) }] : [];
  });
}

export function LegalConsent(): ReactNode {
  const t = useAuthTranslation();
  const documents = useLegalDocuments();
  if (documents.length === 0) return null;
  return (
    <Column>
      <Text variant="support" color="muted" align="center">
        {t('legal.consent')}
      </Text>
      <Row justify="center" wrap>
        {documents.map((props) => (
          <Button key={props.label} {...props} variant="text" />
        ))}
      </Row>
    </Column>
  );
}

export function LegalDocumentList(): ReactNode {
  const documents = useLegalDocuments();
  if (documents.length === 0) return null;
  return (
    <CardList>
      {documents.map((props) => (
        <ListRow key={props.label} {...props} icon={FileText} />
      ))}
    </CardList>
  );
}
