/* Kickslot's tokens (see LOOK.md), mapped onto Tabler's variables and controls. */

@font-face { font-family: Outfit; font-weight: 400; src: url(fonts/Outfit-Regular.ttf); }
@font-face { font-family: Outfit; font-weight: 600; src: url(fonts/Outfit-SemiBold.ttf); }
@font-face { font-family: Outfit; font-weight: 800; src: url(fonts/Outfit-ExtraBold.ttf); }

:root, [data-bs-theme='light'] {
  --page: #f5f7fa; --card: #fff; --inset: #f5f7fa; --border: #e5e7eb; --text: #111; --muted: #5f6368;
  --primary: #fc0; --accent: #7a6000; --accent-tint: #fff9d6;
  --success: #0b7a3b; --warning: #9a4f00; --error: #c62828;
}

[data-bs-theme='dark'] {
  --page: #000; --card: #111; --inset: #1c1c1c; --border: rgb(255 255 255 / 14%); --text: #fff; --muted: #a0aab5;
  --accent: #fc0; --accent-tint: #2a2300;
  --success: #2ed573; --warning: #ffa733; --error: #ff6b6b;
}

:root, [data-bs-theme], body[data-bs-theme] {
  --tblr-font-sans-serif: Outfit, system-ui, sans-serif;
  --tblr-body-font-size: 15px;
  --tblr-body-bg: var(--page); --tblr-body-color: var(--text); --tblr-heading-color: var(--text);
  --tblr-bg-surface: var(--card); --tblr-bg-surface-tertiary: var(--card); --tblr-bg-forms: var(--inset);
  --tblr-border-color: var(--border); --tblr-border-color-translucent: var(--border);
  --tblr-secondary: var(--muted); --tblr-primary: var(--primary); --tblr-primary-rgb: 255, 204, 0;
  --tblr-primary-fg: #000; --tblr-primary-darken: #ebbc00;
  --tblr-danger: var(--error); --tblr-success: var(--success); --tblr-warning: var(--warning);
  --tblr-form-invalid-color: var(--error); --tblr-form-invalid-border-color: var(--error);
  --tblr-border-radius: 12px; --tblr-border-radius-lg: 16px;
  --tblr-font-weight-medium: 600;
}

html { margin: 0 !important; }
body { font-feature-settings: normal; letter-spacing: 0; overflow-wrap: anywhere; }
a, a:hover { color: var(--accent); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

.brand { display: flex; align-items: center; gap: 10px; color: var(--text); font-size: 22px; font-weight: 800; line-height: 1; text-align: left; }
.brand img { width: 36px; border-radius: 10px; }
.brand .caption { display: block; margin-top: 4px; color: var(--accent); }

.navbar-vertical { background: #111 !important; border-bottom: 0; }
.navbar-vertical .navbar-brand { justify-content: flex-start !important; padding: 20px !important; filter: none; }
.navbar-vertical .brand-link:hover { text-decoration: none; }
.navbar-vertical .navbar-nav .nav-link { margin: 2px 10px; padding: 10px 12px !important; border-radius: 12px; color: var(--muted) !important; }
.navbar-vertical .navbar-nav .nav-link:hover { color: var(--text) !important; }
.navbar-vertical .navbar-nav .nav-link.active { background: var(--accent-tint); color: var(--accent) !important; }
.nav-link-icon { margin-right: 12px; text-align: center; }
.account { padding: 16px 22px; border-top: 1px solid var(--border); color: var(--muted); font-size: 13px; }

.page-header { margin-top: 28px !important; }
.page-wrapper .container-xl { padding-inline: clamp(16px, 3vw, 32px); }

.btn { min-height: 40px; padding-inline: 18px; border-radius: 999px; box-shadow: none; font-size: 14px; font-weight: 600; }
.btn-sm { min-height: 32px; padding-inline: 14px; font-size: 13px; }
.btn:not(.btn-primary, .btn-danger):hover { background: var(--inset); }
.btn-primary { --tblr-btn-hover-color: #000; --tblr-btn-active-color: #000; --tblr-btn-disabled-color: #000; }
.btn-outline-danger, .btn-outline-danger:hover { color: var(--error); }
.btn-danger, .btn-danger:hover, .btn-danger:disabled { background: #c62828; color: #fff; }

.form-label { margin-bottom: 6px; font-size: 14px; font-weight: 600; }
.form-control, .form-select { min-height: 44px; box-shadow: none; font-size: 16px; }
.form-control::placeholder { color: var(--muted); }
.form-control:focus, .form-select:focus { border-color: var(--accent); outline: 0; box-shadow: 0 0 0 1px var(--accent); }
.form-control.is-invalid { padding-right: 12px; background-image: none; }
.form-select.form-select.is-invalid:not([multiple], [size]) { --tblr-form-select-bg-icon: none; padding-right: 36px; }
.form-hint { color: var(--muted); font-size: 13px; }
.invalid-feedback { display: block; font-size: 13px; }
input[type='checkbox'] { width: 18px; height: 18px; accent-color: var(--primary); }
.alert { border-radius: 12px; color: var(--text); }
.form-error.alert { margin: 12px 0 0; }

.card { border-radius: 16px; box-shadow: none; overflow: hidden; }
.card-header { flex-wrap: wrap; gap: 8px 12px; min-height: 60px; padding-block: 10px; background: none; }
.card-title { flex: 1 1 100px; font-size: 17px; font-weight: 600; }
.card-footer { background: none; }
.table { overflow-wrap: break-word; }
.table thead th { background: none; color: var(--muted); font-size: 11px; font-weight: 600; white-space: nowrap; }
.table td { padding-block: 12px; vertical-align: middle; }
.table a { color: var(--text); font-weight: 600; }
.table tbody tr:last-child td { border-bottom: 0; }
