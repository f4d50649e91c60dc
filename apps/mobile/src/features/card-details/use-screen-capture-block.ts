import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Blocks screenshots while the component is mounted. Returns true once a secret may be drawn. */
export function useScreenCaptureBlock(): boolean {
  const { screenPrivacy } = useServices();
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    // A platform that cannot block screenshots still shows the content.
    const block = screenPrivacy.blockScreenCapture().catch(() => null);
    void block.then(() => setIsSettled(true));
    return () => void block.then((releaseBlock) => releaseBlock?.());
  }, [screenPrivacy]);

  return isSettled;
}
