import type { Mail } from '../../services';
import { CODE_MINUTES } from '../attempts';

const INSTRUCTION = `Enter this code on the sign-in page. It works once, for ${CODE_MINUTES} minutes.`;
const REASSURANCE =
  'If you didn’t ask for it, you can ignore this e-mail: nobody can sign in without the code. Never share it.';

/** Mail programs drop style sheets, so each element carries its own style. */
export function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Glosa sign-in code`,
    text: `Your Glosa sign-in code is ${code}\n\n${INSTRUCTION}\n\n${REASSURANCE}\n`,
    html: `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Your Glosa sign-in code</title></head>
<body style="margin:0;padding:32px 16px;background:#f3f6fb;color:#1f2733;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
  <div style="max-width:420px;margin:auto">
    <p style="margin:0 0 16px;color:#1b4fc4;font:600 32px Georgia,serif">Glosa</p>
    <div style="padding:24px;background:#ffffff;border:1px solid #dfe5ee;border-radius:8px">
      <h1 style="margin:0 0 8px;font-size:22px">Your sign-in code</h1>
      <p style="margin:0 0 20px">${INSTRUCTION}</p>
      <p style="margin:0;padding:14px 0;background:#dbe6fa;border-radius:8px;text-align:center;font-size:30px;font-weight:600;letter-spacing:3px">${code}</p>
    </div>
    <p style="margin:16px 0 0;color:#5a6577;font-size:14px">${REASSURANCE}</p>
  </div>
</body>
</html>`,
  };
}
