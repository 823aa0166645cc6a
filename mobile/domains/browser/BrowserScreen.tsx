import { WebUrl } from '@kayoeru/contract/input';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';
import { BackHeader, Prompt, RoundButton, Screen } from '@/components';
import { useRemembered } from '@/core/store/remembered';
import { openedPage } from './links';
import { PageView } from './PageView';
import { useBrowserText } from './texts';

export function BrowserScreen(): ReactNode {
  const t = useBrowserText();
  const [url] = useRemembered(openedPage);
  if (url) return <Browser key={url} url={url} />;
  return (
    <Screen header={<BackHeader />}>
      <Prompt icon={Unlink} tint="grey" title={t('unopenable')} />
    </Screen>
  );
}

function Browser({ url }: { url: string }): ReactNode {
  const t = useBrowserText();
  const [current, setCurrent] = useState(url);
  const { host, protocol } = new URL(current);
  const handOver = (): void => void Linking.openURL(current);
  return (
    <Screen
      scrolls={false}
      header={
        <BackHeader
          title={host}
          subtitle={protocol === 'https:' ? undefined : t('insecure')}
          actions={<RoundButton icon={ExternalLink} label={t('handOver')} onPress={handOver} />}
        />
      }
    >
      <PageView
        url={url}
        onNavigate={(next) => setCurrent(WebUrl.safeParse(next).data ?? current)}
        onHandOver={handOver}
      />
    </Screen>
  );
}
