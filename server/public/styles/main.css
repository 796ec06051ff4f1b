@import './base.css';
@import './controls.css';
@import './home.css';
@import './failure.css';
@import './result.css';
@import './cards.css';
