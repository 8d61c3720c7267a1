/** The app's design tokens, with system fonts so that the page needs no further request. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --primary: #0065F4; --on-primary: #FFFFFF; --page: #F4F6FA; --card: #FFFFFF; --input: #F4F6FA;
  --text: #1B2333; --muted: #5D6675; --border: #E3E7EE; --outline: #C5CCD8;
  --info: #0851C5; --info-fill: #EAF3FF; --success: #007A2D; --success-fill: #E8F9EE;
  --warning: #9B4E03; --warning-fill: #FFF4E6; --danger: #C0262D; --danger-fill: #FDEDED;
  --progress: #4F39F6; --progress-fill: #F0EEFF; --neutral: #4B5565; --neutral-fill: #EDF0F5;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #6EB6FF; --on-primary: #07244E; --page: #0E1320; --card: #192032; --input: #222B40;
    --text: #F1F4FA; --muted: #A3AEC2; --border: #2B3550; --outline: #465372;
    --info: #8CC4FF; --info-fill: #12305C; --success: #6FDB97; --success-fill: #12341F;
    --warning: #FFC078; --warning-fill: #3B2A0E; --danger: #FF9C9C; --danger-fill: #441A1D;
    --progress: #B9B0FF; --progress-fill: #2A2460; --neutral: #BAC3D4; --neutral-fill: #283149;
  }
}
* { box-sizing: border-box; margin: 0; min-width: 0; -webkit-tap-highlight-color: transparent; }
[hidden] { display: none !important; }
body {
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 16px/1.5 Inter, system-ui, -apple-system, "PingFang SC", sans-serif;
}
svg {
  flex: none; width: 24px; height: 24px; fill: none; stroke: currentColor;
  stroke-width: 1.7; stroke-linecap: round; stroke-linejoin: round;
}
a { color: inherit; text-decoration: none; }
button, textarea { font: inherit; color: inherit; }
h1 { margin-top: 12px; font-size: 28px; line-height: 1.3; }
h2 { font-size: 16px; }
small { display: block; font-size: 13px; font-weight: 400; color: var(--muted); }

header {
  padding: 16px 0 52px; border-radius: 0 0 32px 32px; color: #FFFFFF;
  background: linear-gradient(160deg, #0A2A5E, #0851C5 60%, #0065F4);
}
header > div, main { max-width: 520px; margin: 0 auto; padding: 0 16px; }
header a {
  flex: none; padding: 10px 16px; border-radius: 999px; font-weight: 600; background: rgba(255, 255, 255, 0.17);
}
main { margin-top: -32px; }
footer { padding: 24px 16px 32px; text-align: center; }

.stack { display: grid; gap: 12px; }
.row { display: flex; align-items: center; gap: 12px; }
.grow { flex: 1; }
.card { padding: 16px; border-radius: 16px; background: var(--card); box-shadow: 0 2px 8px rgba(14, 19, 32, 0.06); }
.notice { padding: 32px 24px; justify-items: center; text-align: center; text-wrap: balance; }
.notice .tile { width: 72px; height: 72px; border-radius: 50%; }
.notice svg { width: 40px; height: 40px; }
.notice h2 { font-size: 20px; }
.notice p { font-size: 14px; color: var(--muted); }
.notice a {
  padding: 12px 24px; border: 1px solid var(--outline); border-radius: 999px; font-weight: 600;
}
.banner { padding: 12px 16px; border-radius: 16px; font-size: 14px; }
.tile { flex: none; display: grid; place-items: center; width: 40px; height: 40px; border-radius: 12px; }
.badge { flex: none; padding: 4px 10px; border-radius: 999px; font-size: 12px; font-weight: 600; }
.info { color: var(--info); background: var(--info-fill); }
.success { color: var(--success); background: var(--success-fill); }
.warning { color: var(--warning); background: var(--warning-fill); }
.danger { color: var(--danger); background: var(--danger-fill); }
.progress { color: var(--progress); background: var(--progress-fill); }
.neutral { color: var(--neutral); background: var(--neutral-fill); }
.description { white-space: pre-wrap; font-size: 15px; }
.steps { display: flex; gap: 4px; }
.steps span { flex: 1; height: 6px; border-radius: 3px; background: var(--border); }
.steps .reached { background: var(--primary); }

form.stack { gap: 16px; }
fieldset { padding: 0; border: 0; }
legend, .label { display: block; margin-bottom: 6px; padding: 0; font-size: 14px; font-weight: 600; }
legend small { display: inline; margin-left: 4px; }
textarea {
  display: block; width: 100%; padding: 14px; resize: none;
  border: 1px solid var(--border); border-radius: 16px; background: var(--input);
}
textarea::placeholder { color: var(--muted); }
:focus-visible, input:focus-visible + .option { outline: 2px solid var(--primary); outline-offset: 1px; }
[type=checkbox] { flex: none; width: 24px; height: 24px; accent-color: var(--danger); }
.options { display: flex; flex-wrap: wrap; gap: 8px; }
.options > * { position: relative; flex: 1 0 30%; }
.options input, .photo img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
.options input { opacity: 0; cursor: pointer; }
.option {
  display: grid; gap: 4px; place-content: center; justify-items: center; min-height: 72px;
  border: 1px solid var(--border); border-radius: 12px; color: var(--muted); font-size: 13px; font-weight: 500;
}
input:checked + .option, input:active + .option {
  border-color: var(--primary); color: var(--info); background: var(--info-fill);
}
.photo .option { min-height: 88px; border: 1px dashed var(--outline); color: var(--primary); }
.photo img { border-radius: 12px; object-fit: cover; pointer-events: none; background: var(--input); }
.photo button {
  position: absolute; top: 0; right: 0; width: 44px; height: 44px;
  padding: 6px 6px 14px 14px; border: 0; background: none;
}
.photo button svg { display: block; border-radius: 50%; color: #FFFFFF; background: rgba(14, 19, 32, 0.7); }
[type=submit] {
  min-height: 52px; border: 0; border-radius: 999px; font-weight: 600;
  color: var(--on-primary); background: var(--primary);
}
[type=submit]:active, [type=submit]:disabled { opacity: 0.7; }
`;
