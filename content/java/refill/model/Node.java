package refill.model;

import java.util.ArrayList;
import java.util.List;

/** A node of a graph, given to every solution. */
public class Node extends SerialNode {
  public int val;
  public List<Node> neighbors = new ArrayList<>();

  public Node() {}

  public Node(int val) {
    this.val = val;
  }

  public Node(int val, List<Node> neighbors) {
    this.val = val;
    this.neighbors = neighbors;
  }
}
