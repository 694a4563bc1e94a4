import { useErrorLog } from '../../errors/error-log';
import { useDependencies } from '../../platform/dependencies-context';

export function useOpenPrivacyPolicy(): () => void {
  const { configuration, systemUi } = useDependencies();
  const { recordError } = useErrorLog();
  return () => {
    systemUi.openWebPage(configuration.privacyPolicyUrl).catch(recordError);
  };
}
