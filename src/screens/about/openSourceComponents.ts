import type licenseTexts from './licenseTexts.json';

export interface OpenSourceComponent {
  name: string;
  /** An SPDX identifier. */
  license: keyof typeof licenseTexts;
  copyrightHolder: string;
  /** Matches the npm or Gradle dependencies that bring the component into the app. */
  dependencyPattern: RegExp;
}

type ComponentRow = [string, OpenSourceComponent['license'], string, RegExp];

// prettier-ignore
const COMPONENT_ROWS: ComponentRow[] = [
  ['Apple Targets', 'MIT', 'Evan Bacon', /^@bacons\/apple-targets$/],
  ['Async Storage', 'MIT', 'Facebook, Inc.', /^@react-native-async-storage\//],
  ['date-fns', 'MIT', 'Sasha Koss and Lesha Koss', /^date-fns$/],
  ['Exodus Bytes', 'MIT', 'Exodus Movement', /^@exodus\/bytes$/],
  ['Expo', 'MIT', '650 Industries, Inc.', /^(expo$|expo-|@expo\/(?!vector-icons))/],
  ['FlashList', 'MIT', 'Shopify Inc.', /^@shopify\/flash-list$/],
  ['Gesture Handler, Reanimated, Screens and Worklets', 'MIT', 'Software Mansion',
    /^react-native-(gesture-handler|reanimated|screens|worklets)$/],
  ['i18next', 'MIT', 'i18next', /^(react-)?i18next$/],
  ['IBANTools', 'MIT', 'Saša Jovanić', /^ibantools$/],
  ['IBM Plex Mono', 'OFL-1.1', 'IBM Corp.', /^@expo-google-fonts\/ibm-plex-mono$/],
  ['Inter', 'OFL-1.1', 'The Inter Project Authors', /^@expo-google-fonts\/inter$/],
  ['Ionicons', 'MIT', 'Ionic', /^@expo\/vector-icons$/],
  ['Keyboard Controller', 'MIT', 'Kiryl Ziusko', /^react-native-keyboard-controller$/],
  ['Mermaid', 'MIT', 'Knut Sveidqvist', /^@mermaid-js\//],
  ['pako', 'MIT', 'Vitaly Puzrin and Andrei Tuputcyn', /^pdf-lib$/],
  ['pdf-lib', 'MIT', 'Andrew Dillon', /^pdf-lib$/],
  ['React, React Native and Hermes', 'MIT', 'Meta Platforms, Inc. and affiliates',
    /^react(-native)?$/],
  ['React Native Skia', 'MIT', 'William Candillon', /^@shopify\/react-native-skia$/],
  ['React Native SVG', 'MIT', 'Horcrux', /^react-native-svg$/],
  ['Safe Area Context', 'MIT', 'Th3rd Wave', /^react-native-safe-area-context$/],
  ['Skia', 'BSD-3-Clause', 'Google Inc.', /^@shopify\/react-native-skia$/],
  ['Sortables', 'MIT', 'Mateusz Łopaciński', /^react-native-sortables$/],
  ['Vector Icons', 'MIT', 'Joel Arvidsson', /^@expo\/vector-icons$/],
  ['yaml', 'ISC', 'Eemeli Aro', /^yaml$/],
  ['Zod', 'MIT', 'Colin McDonnell', /^zod$/],
  ['Zustand', 'MIT', 'Paul Henschel', /^zustand$/],
];

const ANDROID_COMPONENT_ROWS: ComponentRow[] = [
  ['Guava', 'Apache-2.0', 'The Guava Authors', /^io\.legere:/],
  ['Kotlin and its coroutines', 'Apache-2.0', 'JetBrains s.r.o.', /^org\.jetbrains\./],
  ['PDFium', 'BSD-3-Clause', 'The PDFium Authors', /^io\.legere:/],
  [
    'PdfiumAndroidKt',
    'Apache-2.0',
    'Bekket McClane, Bartosz Schiller and John Gray',
    /^io\.legere:/,
  ],
];

function createComponent([
  name,
  license,
  copyrightHolder,
  dependencyPattern,
]: ComponentRow): OpenSourceComponent {
  return { name, license, copyrightHolder, dependencyPattern };
}

export const OPEN_SOURCE_COMPONENTS: OpenSourceComponent[] = COMPONENT_ROWS.map(createComponent);

/** What the Gradle files in `modules/` add to the Android app. */
export const ANDROID_COMPONENTS: OpenSourceComponent[] =
  ANDROID_COMPONENT_ROWS.map(createComponent);
