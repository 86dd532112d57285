import { Linking } from 'react-native';

import { useAction } from '../../../../hooks/useAction';
import { Icon } from '../../../../ui/Icon';
import { Row } from '../../../../ui/Row';

/** Opens `url` in the phone's browser. */
export function ExternalLinkRow({ title, url }: { title: string; url: string }) {
  const openLink = useAction(() => Linking.openURL(url));
  return (
    <Row
      role="link"
      title={title}
      subtitle={url.split('/')[2]}
      trailing={<Icon name="open-in-new" tone="muted" size={20} />}
      onPress={() => openLink.run()}
    />
  );
}
