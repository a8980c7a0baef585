// Jest draws nothing, so style sheets resolve to this.
