import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { Group } from '../../ui/Group';
import { IconTile } from '../../ui/IconTile';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { SheetContent } from '../../ui/SheetContent';
import { GROUP_PADDING, SCREEN_MARGIN } from '../../ui/theme';
import { useAddReceipts, type AddReceiptProblem, type ReceiptSource } from './use-add-receipts';

const SOURCES = [
  { source: 'camera', icon: Camera, tint: 'green' },
  { source: 'library', icon: Images, tint: 'blue' },
  { source: 'document', icon: FileText, tint: 'orange' },
] as const;

function ProblemNotice({ problem }: { problem: AddReceiptProblem }) {
  const { t } = useTranslation('receipts');
  const { links } = useServices();
  const isPermissionDenied = problem === 'camera_denied' || problem === 'library_denied';
  return (
    <Notice
      tone={isPermissionDenied ? 'warning' : 'danger'}
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      action={
        isPermissionDenied ? { label: t('openSettings'), onPress: links.openSystemSettings } : undefined
      }
    />
  );
}

export function AddReceiptSheet({ navigation, route }: RootScreenProps<'AddReceipt'>) {
  const { t } = useTranslation(['receipts', 'inbox']);
  const isForInbox = route.params.transactionId === null;
  const isAboveInbox = navigation.getState().routes.some(({ name }) => name === 'Inbox');
  const { haptics } = useServices();
  const addReceipts = useAddReceipts();
  const [activeSource, setActiveSource] = useState<ReceiptSource | null>(null);
  const [problem, setProblem] = useState(route.params.problem ?? null);

  async function addFromSource(source: ReceiptSource) {
    if (activeSource) return;
    setActiveSource(source);
    const result = await addReceipts(route.params.transactionId, source);
    setActiveSource(null);
    setProblem(result.problem);
    if (result.problem) {
      haptics.play('error');
    } else if (result.addedCount > 0) {
      haptics.play('success');
      if (navigation.isFocused()) navigation.goBack();
    }
  }

  function openInbox() {
    navigation.goBack();
    navigation.navigate('Inbox');
  }

  return (
    <SheetContent title={t('addReceipt')} message={isForInbox ? t('inbox:scanHint') : undefined}>
      {problem && <ProblemNotice problem={problem} />}
      <View style={styles.sources}>
        <Group>
          {SOURCES.map(({ source, icon, tint }) => (
            <Row
              key={source}
              leading={<IconTile icon={icon} tint={tint} />}
              title={t(`sources.${source}`)}
              subtitle={source === 'document' ? t('documentHint') : null}
              isLoading={source === activeSource}
              onPress={() => void addFromSource(source)}
            />
          ))}
          {isForInbox && !isAboveInbox && (
            <Row
              leading={<IconTile icon={Inbox} tint="violet" />}
              title={t('inbox:title')}
              onPress={openInbox}
            />
          )}
        </Group>
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({ sources: { marginLeft: -GROUP_PADDING, marginRight: -SCREEN_MARGIN } });
