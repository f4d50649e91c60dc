import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { clearCache } from '../cache/cache-storage';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FormScreen } from '../ui/FormScreen';

function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const { storage } = useServices();

  // Cached data that cannot be rendered would fail again. Tokens and queued uploads are stored elsewhere.
  function restartWithoutCache() {
    clearCache(storage);
    onRestart();
  }

  return (
    <FormScreen hasTopInset footer={<Button label={t('crash.restart')} onPress={restartWithoutCache} />}>
      <EmptyState illustration="error" title={t('crash.title')} message={t('crash.message')} />
    </FormScreen>
  );
}

/** Replaces the app with a recovery screen after a render error. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
