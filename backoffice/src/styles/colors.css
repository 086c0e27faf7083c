/* Every colour of the back office. Other styles use these variables only. */
:root {
  color-scheme: light dark;

  --header: #0f3d26;
  --on-header: #ffffff;
  --on-header-variant: #c9ddd1;
  --header-highlight: #6ee7a0;
  --accent: #c2410c;
  --paper: #ffffff;
  --ink: #0f172a;
  --scrim: rgb(11 18 16 / 55%);
  --shadow: rgb(15 23 42 / 14%);

  --pin-pending: #0369a1;
  --pin-to-verify: #6d28d9;
  --pin-done: #15803d;
  --pin-failed: #b91c1c;
  --pin-stale: #64748b;

  --primary: #0f3d26;
  --on-primary: #ffffff;
  --background: #f3f5f7;
  --surface: #ffffff;
  --surface-variant: #f1f5f9;
  --border: #e2e8f0;
  --control-border: #cbd5e1;
  --text: #0f172a;
  --text-variant: #526074;
  --success: #166534;
  --success-container: #dcfce7;
  --warning: #92400e;
  --warning-container: #fef3c7;
  --error: #b91c1c;
  --error-container: #fee2e2;
  --info: #075985;
  --info-container: #e0f2fe;
  --tertiary: #5b21b6;
  --tertiary-container: #ede9fe;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --primary: #6ee7a0;
    --on-primary: #052e16;
    --background: #0b1210;
    --surface: #151f1b;
    --surface-variant: #1e2a25;
    --border: #2a3832;
    --control-border: #3f5148;
    --text: #f1f5f3;
    --text-variant: #a3b3ab;
    --success: #86efac;
    --success-container: #12351f;
    --warning: #fcd34d;
    --warning-container: #3b2a0a;
    --error: #fca5a5;
    --error-container: #451717;
    --info: #7dd3fc;
    --info-container: #0c3045;
    --tertiary: #c4b5fd;
    --tertiary-container: #2b1f55;
  }
}
