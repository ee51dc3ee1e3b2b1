import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Text, useToast } from '@components/common';
import { splitLinks } from '@utils/splitLinks';

/** A member's `text`, verbatim and selectable. Only http(s) links open. */
export function PostText({ text, variant }) {
  return (
    <Text selectable variant={variant}>
      {splitLinks(text).map((segment, index) =>
        segment.isLink ? (
          <WebLink key={index} url={segment.text} variant={variant} />
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

function WebLink({ url, variant }) {
  const { t } = useTranslation('thread');
  const showToast = useToast();

  async function openLink() {
    try {
      // Android matches URL schemes case-sensitively.
      await Linking.openURL(
        url.replace(/^\w+/, scheme => scheme.toLowerCase()),
      );
    } catch {
      showToast({ tone: 'error', message: t('linkFailed') });
    }
  }

  return (
    <Text
      role="link"
      variant={variant}
      color="action"
      className="underline"
      onPress={openLink}
    >
      {url}
    </Text>
  );
}
