.preview .device {
  --corner: 20px;
  display: grid;
  gap: 10px;
  justify-items: center;
}
.preview .device.phone {
  --corner: 46px;
}
.preview .device h2 {
  font-size: 14px;
}
.preview .footprint {
  overflow: clip;
}
.preview .bezel {
  width: max-content;
  border-radius: calc(var(--corner) + 12px);
  background: black;
  box-shadow: inset 0 0 0 2.5px #454b55;
  transform-origin: 0 0;
}
.preview .screen {
  position: relative;
  overflow: clip;
  border-radius: var(--corner);
  background: var(--canvas);
}
.preview .screen iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.preview .switcher {
  background: linear-gradient(160deg, #39428f, #1d2140 60%, #2d2140);
}
.preview .switcher iframe {
  border-radius: 36px;
  box-shadow: 0 20px 60px #0009;
  transform: scale(0.68);
}
.preview button.app-card {
  position: absolute;
  inset: calc(16% - 40px) 16% 16%;
  display: flex;
  gap: 8px;
  align-items: start;
  padding: 0 8px;
  border: 0;
  background: none;
  font-size: 16px;
  line-height: 28px;
}
.preview .status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 20px;
  color: white;
  font-weight: 600;
  pointer-events: none;
}
.preview .phone .status-bar {
  padding: 0 8% 0 11%;
  font-size: 16px;
}
.preview .sensor {
  position: absolute;
  top: 9px;
  left: 50%;
  width: 104px;
  height: 29px;
  border-radius: 15px;
  background: black;
  transform: translateX(-50%);
  pointer-events: none;
}
.preview .sensor.hole {
  top: 13px;
  width: 20px;
  height: 20px;
}
.preview .sensor.sideways {
  top: 50%;
  left: 9px;
  width: 29px;
  height: 104px;
  transform: translateY(-50%);
}
.preview .home-bar {
  position: absolute;
  inset: auto 0 8px;
  width: clamp(134px, 26%, 300px);
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: #ffffffd9;
  pointer-events: none;
}
