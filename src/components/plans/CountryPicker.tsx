import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen, SCREEN_CONTENT_PADDING } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { SelectableRow } from "@/components/ui/SelectableRow";
import { ListSkeleton } from "@/components/ui/skeletons";
import { spacing } from "@/constants/theme";
import { useIsMotionReduced } from "@/hooks/useAccessibility";
import { findCountryName, useCountriesQuery } from "@/hooks/usePlans";

import { filterCountries } from "./countrySearch";
import { toggleValue } from "./planFormValues";

type CountryPickerProps = { codes: string[]; onChange: (codes: string[]) => void; onClose: () => void };

/** Covers the screen while it is mounted. Each choice takes effect at once. */
export function CountryPicker({ codes, onChange, onClose }: CountryPickerProps) {
  const { t } = useTranslation();
  const query = useCountriesQuery();
  const isMotionReduced = useIsMotionReduced();
  const [searchText, setSearchText] = useState("");
  const matches = useMemo(() => filterCountries(query.data ?? [], searchText), [query.data, searchText]);

  const footer = (
    <>
      {codes.length > 0 && (
        <ChipRow role="toolbar" label={t("plans.countries.selected")}>
          {codes.map((code) => (
            <Chip
              key={code}
              role="button"
              label={findCountryName(query.data, code)}
              accessibilityLabel={t("plans.countries.remove", { name: findCountryName(query.data, code) })}
              trailingIcon={X}
              onPress={() => onChange(toggleValue(codes, code))}
            />
          ))}
        </ChipRow>
      )}
      <Button size="large" label={t("plans.countries.done")} onPress={onClose} />
    </>
  );
  const emptyState = query.data ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t("plans.form.noMatches")}
      message={t("plans.countries.noMatches")}
    />
  ) : (
    <QueryFallback query={query} skeleton={<ListSkeleton />} />
  );

  return (
    <Modal animationType={isMotionReduced ? "none" : "slide"} onRequestClose={onClose}>
      <Screen
        isScrollable={false}
        header={<PageHeader title={t("plans.fields.countries")} onBack={onClose} />}
        toolbar={<SearchField label={t("plans.countries.search")} value={searchText} onChangeText={setSearchText} />}
        footer={footer}
      >
        <FlashList
          key={searchText}
          data={matches}
          extraData={codes}
          keyExtractor={({ code }) => code}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCREEN_CONTENT_PADDING}
          ListEmptyComponent={emptyState}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <SelectableRow
                role="checkbox"
                title={item.name}
                isSelected={codes.includes(item.code)}
                onPress={() => onChange(toggleValue(codes, item.code))}
              />
            </View>
          )}
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.sm } });
