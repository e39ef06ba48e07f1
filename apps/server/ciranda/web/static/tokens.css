/* The design tokens of LOOK.md. */

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500 700;
  font-display: swap;
  src: url('fonts/plus-jakarta-sans.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #f7f9fa;
  --surface: #ffffff;
  --muted: #ebf0f2;
  --border: #dde4e7;
  --text: #10222a;
  --muted-text: #54666e;
  --primary: #0a6c74;
  --on-primary: #ffffff;
  --primary-soft: #dcedee;
  --success: #157a3c;
  --danger: #c22f2f;
  --warning: #8a5a00;
  --warning-soft: #fdf0d2;
  --accent: #f5b83d;
  --success-soft: color-mix(in srgb, var(--success) 10%, var(--surface));
  --danger-soft: color-mix(in srgb, var(--danger) 10%, var(--surface));
  --field-radius: 14px;
  --card-radius: 24px;
  --full-radius: 999px;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #07121a;
    --surface: #0e1c26;
    --muted: #162732;
    --border: #21343f;
    --text: #f2f7f8;
    --muted-text: #9bb0ba;
    --primary: #5fd4cf;
    --on-primary: #04262a;
    --primary-soft: #10353c;
    --success: #5fd98b;
    --danger: #ff8f8a;
    --warning: #f7c65c;
    --warning-soft: #33290f;
  }
}
