:root {
  color-scheme: light;
  --background: #f5f5f5;
  --card: #ffffff;
  --control: #eaeaec;
  --border: rgba(0, 0, 0, 0.08);
  --connector: rgba(0, 0, 0, 0.24);
  --text: #121214;
  --muted-text: #66666b;
  --link: #b8161d;
  --positive: #0b7a3e;
  --gold: #8a6200;
  --glow: rgba(201, 29, 36, 0.12);
}
