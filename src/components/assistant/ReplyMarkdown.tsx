import { router } from "expo-router";
import ExternalLink from "lucide-react-native/icons/external-link";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Text } from "react-native";
import Markdown, { type RenderRules } from "react-native-markdown-display";

import { AppText } from "@/components/ui/AppText";
import { ConfirmationDialog } from "@/components/ui/ConfirmationDialog";
import { showToast } from "@/components/ui/toast";
import { getLanguage } from "@/locales/i18n";

import { buildLayoutRules } from "./markdownLayoutRules";
import { useMarkdownStyles } from "./useMarkdownStyles";

const APP_PATH = /^\/(campaigns|proposals)\/([\w-]+)$/;
const WEB_ADDRESS = /^https?:\/\//i;

/** Model output is untrusted: an image or a link can carry looked-up data to another server in its address. */
export const ReplyMarkdown = memo(function ReplyMarkdown({ text }: { text: string }) {
  const { t } = useTranslation();
  const styles = useMarkdownStyles();
  const [unconfirmedAddress, setUnconfirmedAddress] = useState<string | null>(null);

  function getLinkHandler(address: string): (() => void) | undefined {
    const [, collection, id] = APP_PATH.exec(address) ?? [];
    if (id) return () => router.push(collection === "campaigns" ? `/campaigns/${id}` : `/proposals/${id}`);
    return WEB_ADDRESS.test(address) ? () => setUnconfirmedAddress(address) : undefined;
  }

  function openAddress(address: string) {
    setUnconfirmedAddress(null);
    Linking.openURL(address).catch(() => showToast({ tone: "danger", title: t("assistant.link.failed") }));
  }

  const rules: RenderRules = {
    ...buildLayoutRules(getLanguage()),
    image: () => null,
    // The library's name for a link around an image.
    blocklink: () => null,
    link: ({ key, attributes }, children) => {
      const onPress = getLinkHandler(attributes.href);
      return (
        <Text key={key} role={onPress && "link"} onPress={onPress} style={styles.link}>
          {children}
        </Text>
      );
    },
  };

  return (
    <>
      <Markdown rules={rules} style={styles}>
        {text}
      </Markdown>
      {!!unconfirmedAddress && (
        <ConfirmationDialog
          icon={ExternalLink}
          tone="warning"
          title={t("assistant.link.title")}
          message={t("assistant.link.message")}
          confirmLabel={t("assistant.link.confirm")}
          onConfirm={() => openAddress(unconfirmedAddress)}
          onCancel={() => setUnconfirmedAddress(null)}
        >
          <AppText variant="calloutStrong" isCentered selectable>
            {unconfirmedAddress}
          </AppText>
        </ConfirmationDialog>
      )}
    </>
  );
});
