import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import { useTranslation } from "react-i18next";

import { IntroductionCard, IntroductionCardSkeleton } from "@/components/ui/IntroductionCard";
import { ListCard } from "@/components/ui/ListCard";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { ListSkeleton } from "@/components/ui/skeletons";
import { useDevicesQuery } from "@/hooks/useProfile";
import type { Device } from "@/services/profile";

import { DeviceRow } from "./DeviceRow";
import { SignOutOthersButton } from "./SignOutOthersButton";

function DeviceSection({ title, devices }: { title: string; devices: Device[] }) {
  if (devices.length === 0) return null;
  return (
    <Section variant="group" title={title}>
      <ListCard>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </ListCard>
    </Section>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useDevicesQuery();
  const devices = query.data;
  const otherDevices = devices?.filter((device) => !device.current) ?? [];
  const hasOtherDevices = otherDevices.length > 0;
  return (
    <Screen
      header={<PageHeader eyebrow={t("settings.title")} title={t("devices.title")} hasBackButton />}
      footer={hasOtherDevices && <SignOutOthersButton deviceCount={otherDevices.length} />}
      onRefresh={query.refetch}
    >
      {!devices && (
        <QueryFallback
          query={query}
          skeleton={
            <ListSkeleton rowCount={3}>
              <IntroductionCardSkeleton />
            </ListSkeleton>
          }
        />
      )}
      {devices && (
        <>
          <IntroductionCard
            icon={MonitorSmartphone}
            title={t("devices.signedInCount", { count: devices.length })}
            message={hasOtherDevices ? t("devices.advice") : t("devices.noOthers")}
          />
          <DeviceSection title={t("devices.current")} devices={devices.filter((device) => device.current)} />
          <DeviceSection title={t("devices.others")} devices={otherDevices} />
        </>
      )}
    </Screen>
  );
}
