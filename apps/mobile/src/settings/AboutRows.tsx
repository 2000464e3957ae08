import { Icon, ListRow, RowGroup } from '@branchlight/design';
import type { ReactElement } from 'react';

import { useAppConfig } from '../common/appConfig';
import { useOpenUrl } from '../native/useOpenUrl';
import { useStackNavigation } from '../navigation/routes';

const EXTERNAL_LINK_ICON = <Icon name="open-in-new" size={18} color="textTertiary" />;

export function AboutRows(): ReactElement {
  const navigation = useStackNavigation();
  const openUrl = useOpenUrl();
  const { privacyUrl, termsUrl, version } = useAppConfig();

  return (
    <RowGroup>
      <ListRow
        leading={<Icon name="message-text-outline" />}
        title="Send feedback"
        hasChevron
        onPress={() => navigation.navigate('Feedback')}
      />
      <ListRow
        role="link"
        leading={<Icon name="shield-check-outline" />}
        title="Privacy policy"
        trailing={EXTERNAL_LINK_ICON}
        onPress={() => openUrl(privacyUrl)}
      />
      <ListRow
        role="link"
        leading={<Icon name="file-document-outline" />}
        title="Terms of use"
        trailing={EXTERNAL_LINK_ICON}
        onPress={() => openUrl(termsUrl)}
      />
      <ListRow leading={<Icon name="information-outline" />} title="Version" value={version} />
    </RowGroup>
  );
}
