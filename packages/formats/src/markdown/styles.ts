export const NOTE_CSS = `
main{max-width:720px;margin:0 auto;padding-bottom:48px;line-height:1.5}
main>:first-child{margin-top:0}
h1,h2,h3,h4,h5,h6{margin:24px 0 8px;line-height:1.25;font-size:1rem}
h1{font-size:1.5rem;font-weight:800}h2{font-size:1.25rem}h3{font-size:1.0625rem}
p,ul,ol,blockquote,.code,.table,.conflict{margin:12px 0}
ul,ol{padding:0}
li>ul,li>ol,.task>p{margin:0}
li{margin-inline-start:32px;padding-block:2px}li::marker{color:var(--secondary)}
hr{margin:24px 0;border:0;border-top:1px solid var(--hairline)}
blockquote{padding-inline-start:14px;border-inline-start:3px solid var(--accent-fill);color:var(--secondary)}
a[role]{padding-block:4px;color:var(--accent);text-decoration:underline;cursor:pointer}
button{min-width:44px;min-height:44px;padding:0 16px;border:0;border-radius:22px;background:none;
color:var(--accent);font:inherit;font-size:.875rem;font-weight:600;cursor:pointer}
a[role]:active,button:active,label:active{opacity:.6}
code{padding:2px 5px;border-radius:5px;background:var(--sheet);font:.875em/1.5 var(--mono)}
.code>div{display:flex;align-items:center;justify-content:space-between;padding-left:16px;
border-bottom:1px solid var(--hairline);color:var(--secondary);font-size:.8125rem}
.code button{flex:none}
pre{margin:0;padding:12px 16px;overflow-x:auto;tab-size:4}
pre code{padding:0;background:none;color:var(--text);font-size:.875rem}
.table{overflow-x:auto}
table{min-width:100%;border-spacing:0;font-size:.9375rem;overflow-wrap:normal}
th,td{padding:10px 16px;text-align:start;vertical-align:top}
th{background:var(--sheet);font-weight:600}td{border-top:1px solid var(--hairline)}
img{display:block;max-width:100%;border-radius:10px}
.absent{display:block;padding:12px 16px;border:1px dashed var(--hairline)}
small{display:block;color:var(--secondary);font-size:.8125rem}
.task{position:relative;min-height:44px;padding-block:10px;list-style:none}
.task>ul,.task>ol{margin-block:10px -10px}
.task>label{position:absolute;top:calc(.75em - 12px);inset-inline-start:-44px;display:grid;
place-items:center;width:44px;height:44px;cursor:pointer}
input{display:grid;place-items:center;width:22px;height:22px;margin:0;border:2px solid var(--secondary);
border-radius:6px;appearance:none;-webkit-appearance:none}
input:checked{border-color:var(--accent-fill);background:var(--accent-fill)}
input:checked::before{content:"";width:6px;height:11px;margin-top:-3px;box-sizing:border-box;
border:solid #fff;border-width:0 2px 2px 0;transform:rotate(45deg)}
input:focus-visible{outline-offset:2px}
.conflict{padding:12px;border:1px solid var(--warning);border-radius:10px}
.conflict>strong{color:var(--warning)}
.version{margin-top:12px;padding-top:10px;border-top:1px solid var(--hairline)}
.version>small{font-weight:600;text-transform:uppercase}
.version>small+*{margin-top:4px}
.choices{display:flex;flex-wrap:wrap;gap:8px}
.choices button{flex:1 1 auto;padding:0 10px;background:var(--sheet)}`
