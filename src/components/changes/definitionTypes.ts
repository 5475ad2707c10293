import type { ComponentType } from "react";
import type { Control } from "react-hook-form";

import type { IconComponent } from "@/components/ui/Icon";
import type { Tone } from "@/constants/colors";
import type { TranslationKey } from "@/locales/i18n";
import type { ErrorDetails } from "@/services/apiError";
import type { Change, ChangeValues } from "@/services/proposals";
import type { CurrencyUnit } from "@/utils/money";

import type { ChangeTarget, TargetKind } from "./targets";

export interface ChangeDescription {
  title: string;
  icon: IconComponent;
  tone: Tone;
  /** Null if there is no earlier value, as for a plan. */
  before: string | null;
  after: string;
  /** For a change of an amount: "+25%" and "+25% · +$30 per day". */
  difference: { percent: string; summary: string } | null;
  /** The whole change in one line, for prompts and screen readers. */
  sentence: string;
}

export type BeforeAndAfter = Pick<Change, "before" | "after">;

/** The values that a finding, a revert or an earlier proposal suggests. */
export type SuggestedValues = { [Field in keyof ChangeValues]?: ChangeValues[Field] | null };

/** The text of each field that the change type adds to the Propose sheet, by field name. */
type ChangeInput = Record<string, string>;

export type ChangeFormValues = { input: ChangeInput; reason: string; expiresInHours: string };
export type ChangeFormOutput = { input: ChangeInput; reason: string; expiresInHours: number };

export type ChangeFieldsProps = { control: Control<ChangeFormValues, unknown, ChangeFormOutput>; target: ChangeTarget };

export type ChangeConfirmationProps = {
  change: BeforeAndAfter;
  unit: CurrencyUnit;
  onConfirm: () => void;
  onCancel: () => void;
};

/** How the proposals of one type are shown. */
export interface ProposalDefinition {
  filterLabelKey: TranslationKey;
  /** For each kind of target that the type takes. The texts interpolate the notification's parameters. */
  notificationKeys: Partial<Record<TargetKind, TranslationKey>>;
  hasImpactChecks: boolean;
  describeChange: (change: BeforeAndAfter, targetKind: TargetKind, unit: CurrencyUnit) => ChangeDescription;
}

/** How a change to an existing ad object is shown, and edited in the Propose sheet. */
export interface ChangeDefinition extends ProposalDefinition {
  icon: IconComponent;
  actionLabelKey: TranslationKey;
  formTitleKey: TranslationKey;
  /** Returns the label of the button with which a finding offers values. */
  describeSuggestion: (values: SuggestedValues, unit: CurrencyUnit) => string;
  /** Binds each field to input.<name>. Null if the type has no field of its own. */
  Fields: ComponentType<ChangeFieldsProps> | null;
  /** Returns a text for every field. unit is undefined until the campaign is loaded. */
  buildInput: (values: SuggestedValues, unit: CurrencyUnit | undefined) => ChangeInput;
  /** Returns why the server would refuse input. */
  findInputErrors: (input: ChangeInput, target: ChangeTarget) => { field: string; message: string }[];
  /** Returns the change on the current values of target. `after` omits a value that cannot be parsed. */
  buildChange: (input: ChangeInput, target: ChangeTarget) => BeforeAndAfter;
  /** A question before the proposal is sent. Null if the type never asks one. */
  confirmation: {
    isRequired: (change: BeforeAndAfter, target: ChangeTarget) => boolean;
    Dialog: ComponentType<ChangeConfirmationProps>;
  } | null;
  /** Describes the details of a campaign_changed error, or returns null if they lack the type's value. */
  describeConflict: (details: ErrorDetails, unit: CurrencyUnit) => string | null;
}
