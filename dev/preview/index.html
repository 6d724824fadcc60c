<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>Gleanway</title>
        <link rel="icon" href="data:," />
        <style>
            @font-face {
                font-family: PlusJakartaSans-Medium;
                font-weight: 100 900;
                src: url(/assets/assets/fonts/PlusJakartaSans-Medium.ttf);
            }
            @font-face {
                font-family: PlusJakartaSans-Bold;
                font-weight: 100 900;
                src: url(/assets/assets/fonts/PlusJakartaSans-Bold.ttf);
            }
            @font-face {
                font-family: PlusJakartaSans-ExtraBold;
                font-weight: 100 900;
                src: url(/assets/assets/fonts/PlusJakartaSans-ExtraBold.ttf);
            }
            @font-face {
                font-family: MaterialDesignIcons;
                src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
            }
            body {
                margin: 0;
                overflow: hidden;
                background: light-dark(#e4e0d5, #000);
            }
            #root {
                display: flex;
                height: 100dvh;
                max-width: 430px;
                margin: auto;
                overflow: hidden;
                white-space: pre-wrap;
            }
            * {
                scrollbar-width: none;
            }
            /* The fields draw their own focus state, as on the phone. */
            input,
            textarea {
                outline: none;
            }
        </style>
    </head>
    <body>
        <main id="root"></main>
        <script>
            async function showBundleError(script) {
                const {message} = await (await fetch(script.src)).json();
                document.getElementById('root').textContent = message;
                throw new Error(`Bundling failed: ${message}`);
            }
        </script>
        <script
            src="/dev/preview/index.bundle?platform=web&minify=false&dev=true"
            onerror="showBundleError(this)"></script>
    </body>
</html>
