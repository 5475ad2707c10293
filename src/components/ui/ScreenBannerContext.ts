import { createContext, type ReactNode } from "react";

/** The banners that every `Screen` shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);
