import { Button, Callout } from '@/components';
import { useRelease } from '@/hooks/device';
import { useHomeScreenHint } from '@/hooks/readiness';
import { restartApp } from '@/platform/browser-shell';

/** For a screen with no form and no scanner, where a restart interrupts nothing. */
export function DeviceNotices() {
  const { isNewStored } = useRelease();
  const [steps, hide] = useHomeScreenHint();
  return (
    <>
      {isNewStored && (
        <Callout
          tone="blue"
          title="A new version is ready"
          detail="Unsent work is kept."
          aside={<Button kind="bare" label="Restart" onPress={restartApp} />}
        />
      )}
      {steps && (
        <Callout
          tone="blue"
          icon="phone-portrait-outline"
          title="Add this to your Home Screen"
          detail={steps}
          aside={<Button kind="bare" iconOnly icon="close" label="Hide this hint" onPress={hide} />}
        />
      )}
    </>
  );
}
