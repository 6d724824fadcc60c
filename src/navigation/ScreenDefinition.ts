import type {ComponentType} from 'react';

export type NoProps = Record<string, never>;

export interface ScreenDefinition<Props> {
    title?: string;
    /** How `open` shows the screen. It has no effect on a screen that is the root of the app or of a tab. */
    presentation: 'push' | 'modal';
    hasTopBar: boolean;
    /** Color of the status bar's text. By default it contrasts with the theme's background. */
    statusBarStyle?: 'light' | 'dark';
    /** A getter, so that Metro's inline requires evaluate the screen's module only when it is first shown. */
    getComponent: () => ComponentType<Props>;
}

export type ScreenDefinitions<PropsByName> = {[Name in keyof PropsByName]: ScreenDefinition<PropsByName[Name]>};
