import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { spacing } from "@/constants/theme";

import { Button } from "./Button";

type NextPageFooterProps = {
  query: { isFetchingNextPage: boolean; isFetchNextPageError: boolean; loadMore: () => void };
};

/** The end of a paginated list: a spinner while the next page loads, and a retry if it failed. */
export function NextPageFooter({ query }: NextPageFooterProps) {
  const { t } = useTranslation();
  if (!query.isFetchingNextPage && !query.isFetchNextPageError) return null;
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t("common.loading")} />
      ) : (
        <Button variant="text" label={t("common.retryNextPage")} onPress={query.loadMore} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.lg } });
