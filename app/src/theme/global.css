@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@source '..';

/* Icons and charts read these through `usePalette`. They are hex, since neither can draw CSS colour functions. */
@layer theme {
  :root {
    @variant light {
      --background: #f4f4f5;
      --surface: #ffffff;
      --foreground: #18181b;
      --muted: #5f5f69;
      --default: #e7e7ea;
      --separator: #e4e4e7;
      --accent: #0067d8;
      --link: #005bc0;
      --danger: #c4262e;
      --danger-text: #b42028;
      --warning-text: #874d00;
      --success-text: #146c36;
      --electricity: #c27c00;
      --cold-water: #0b86c9;
      --hot-water: #dc3d5e;
      --gas: #7c5ce6;
      --heating: #e0591b;
      --other-utility: #12917f;
      --accent-pressed: #0055b3;
      --default-pressed: #cfcfd5;
      --danger-pressed: #a31f26;
      --danger-soft-pressed: #c4262e14;
      --backdrop: #00000066;
      --surface-shadow: 0 0 #0000;
      --field-shadow: 0 0 #0000;
    }

    @variant dark {
      --background: #060607;
      --surface: #18181b;
      --foreground: #fcfcfc;
      --muted: #a6a6b0;
      --default: #2a2a2e;
      --separator: #3a3a40;
      --accent: #0a6fe0;
      --link: #62adff;
      --danger: #cf3038;
      --danger-text: #ff8a8a;
      --warning-text: #f5b84f;
      --success-text: #5bd48a;
      --electricity: #f7bd3b;
      --cold-water: #45b8f5;
      --hot-water: #fb7390;
      --gas: #a892ff;
      --heating: #ff8c50;
      --other-utility: #3ccfb8;
      --accent-pressed: #085cba;
      --default-pressed: #42424a;
      --danger-pressed: #ac282f;
      --danger-soft-pressed: #cf303833;
      --backdrop: #000000b3;
      --surface-shadow: 0 0 #0000;
      --field-shadow: 0 0 #0000;
    }
  }
}

@theme inline static {
  --color-danger-text: var(--danger-text);
  --color-warning-text: var(--warning-text);
  --color-success-text: var(--success-text);

  /* The text and icons of heroui's tinted chips and alerts. */
  --color-accent-soft-foreground: var(--link);
  --color-default-soft-foreground: var(--muted);
  --color-danger-soft-foreground: var(--danger-text);
  --color-warning-soft-foreground: var(--warning-text);
  --color-success-soft-foreground: var(--success-text);

  /* Buttons read these from script, which in a browser cannot resolve heroui's color-mix(). */
  --color-accent-hover: var(--accent-pressed);
  --color-default-hover: var(--default-pressed);
  --color-danger-hover: var(--danger-pressed);
  --color-danger-soft-hover: var(--danger-soft-pressed);
}
