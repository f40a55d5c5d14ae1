- headword: word2vec
  english: word2vec
  domain: language
  minLevel: 5
  texts: |
    Outil de Google, sorti en 2013, qui change les mots en nombres d'après leurs voisins habituels.
    Logiciel publié par Google en 2013, qui réunit deux méthodes rapides pour donner des vecteurs proches aux mots employés de la même façon.
    Outil de plongement lexical regroupant deux modèles prédictifs sans couche non linéaire, skip-gram et sac de mots continu. Il apprend sur des fenêtres de contexte, dans un corpus non annoté.
    Sa vitesse vient de l'échantillonnage négatif ou de la softmax hiérarchique, et du sous-échantillonnage des mots fréquents. Une petite fenêtre favorise la similarité fonctionnelle, une grande la proximité thématique. Transposés aux méthodes par comptage, ses hyperparamètres effacent une bonne part de son avantage.
  references: |
    Mikolov et al. | Efficient Estimation of Word Representations in Vector Space | 2013
  related: [skip-gram, sac de mots continu, plongement lexical, GloVe]
- headword: GloVe
  english: GloVe
  domain: language
  aliases: [Global Vectors]
  minLevel: 6
  texts: |
    Outil de l'université Stanford qui compte quels mots vont ensemble, puis les place sur une carte.
    Méthode conçue à Stanford en 2014, qui calcule un vecteur par mot à partir d'un grand tableau comptant les voisinages dans tout un corpus.
    Méthode de plongement lexical qui ajuste, par moindres carrés pondérés, le produit scalaire de deux vecteurs au logarithme de leur nombre global de cooccurrences.
    Elle part de l'idée que les rapports de probabilités de cooccurrence portent le sens et doivent devenir des différences de vecteurs. La pondération, nulle en zéro et plafonnée, écarte les paires absentes et modère les plus fréquentes ; le coût suit le nombre de cases non nulles.
  formalism: |
    J = ∑ᵢⱼ f(Xᵢⱼ) (uᵢᵀvⱼ + aᵢ + bⱼ − ln Xᵢⱼ)²
    X : cooccurrences ; f : pondération
    u, v : vecteurs ; a, b : biais
  references: |
    Pennington et al. | GloVe: Global Vectors for Word Representation | 2014
  related: [word2vec, plongement lexical, cooccurrence]
- headword: fastText
  english: fastText
  domain: language
  minLevel: 6
  texts: |
    Outil de Facebook qui devine le sens d'un mot, même inconnu, grâce à ses petits groupes de lettres.
    Logiciel publié par Facebook en 2016, qui construit le vecteur d'un mot à partir de ses fragments, ce qui aide pour les mots rares.
    Extension de skip-gram qui représente un mot par la somme des vecteurs de ses n-grammes de caractères. La bibliothèque du même nom fournit aussi un classifieur de textes linéaire.
    Les n-grammes, de trois à six caractères par défaut et munis de marques de frontière, sont hachés dans une table de taille fixe. Ce partage profite aux langues à morphologie riche, mais rapproche aussi des mots qui ne se ressemblent que par la graphie. Les vecteurs restent statiques.
  formalism: |
    v(w) = ∑ z(g), pour g ∈ G(w)
    G(w) : n-grammes de w, et w lui-même
  references: |
    Bojanowski et al. | Enriching Word Vectors with Subword Information | 2017
  related: [word2vec, skip-gram, sous-mot, plongement lexical]
- headword: doc2vec
  english: doc2vec
  domain: language
  aliases: [Paragraph Vector]
  minLevel: 6
  texts: |
    Outil qui donne à tout un texte une carte d'identité en nombres, réglée pour aider à deviner ses mots.
    Méthode de 2014 qui apprend un vecteur pour chaque paragraphe, en le traitant comme un mot supplémentaire présent tout au long du passage.
    Extension de word2vec qui associe à chaque document un vecteur libre, optimisé pour prédire ses mots. Elle existe avec contexte local, PV-DM, ou sans, PV-DBOW.
    Faute d'encodeur, un nouveau document se plonge par descente de gradient, les autres paramètres étant figés : le résultat est coûteux et varie d'une exécution à l'autre. La mémoire croît avec le corpus. Certains résultats d'origine n'ont pas été reproduits, et les textes courts sont mal estimés.
  references: |
    Le et Mikolov | Distributed Representations of Sentences and Documents | 2014
  related: [word2vec, plongement de phrase, sac de mots continu]
- headword: skip-gram
  english: skip-gram
  domain: language
  minLevel: 6
  texts: |
    Jeu où l'on donne un seul mot à une machine, qui doit deviner ceux qui l'entourent.
    Méthode qui apprend le vecteur d'un mot en s'en servant pour prévoir les mots situés un peu avant et un peu après lui.
    Modèle de word2vec qui maximise la probabilité des mots d'une fenêtre sachant le mot central, chaque paire étant traitée séparément. Il inverse le sens de prédiction du sac de mots continu.
    Chaque mot possède deux vecteurs, comme cible et comme contexte. Avec k négatifs tirés selon la loi unigramme et une dimension suffisante, l'optimum factorise la matrice d'information mutuelle ponctuelle diminuée de ln k. Tirer au hasard la largeur de la fenêtre favorise les voisins proches.
  formalism: |
    maximiser ∑ₜ ∑ⱼ ln p(wₜ₊ⱼ | wₜ), 0 < |j| ≤ m
    p(c | w) ∝ exp(u(c)ᵀ v(w))
    m : demi-largeur de la fenêtre
  references: |
    Mikolov et al. | Efficient Estimation of Word Representations in Vector Space | 2013
    Levy et Goldberg | Neural Word Embedding as Implicit Matrix Factorization | 2014
  related: [word2vec, sac de mots continu, échantillonnage négatif]
- headword: sac de mots continu
  english: continuous bag of words
  domain: language
  acronym: CBOW
  minLevel: 6
  texts: |
    Jeu où une machine retrouve le mot du milieu à partir de ses quelques voisins, donnés en vrac.
    Méthode qui apprend des vecteurs en devinant un mot à partir de la moyenne de ceux qui l'entourent, sans tenir compte de leur ordre.
    Modèle de word2vec qui prédit le mot central à partir de la moyenne des plongements de sa fenêtre. Il ne fait qu'une prédiction par position, ce qui le rend plus rapide que skip-gram.
    La moyenne lisse le signal et donne le même gradient à tous les mots du contexte, ce qui est réputé desservir les mots rares. Pondérer les vecteurs selon leur position restitue une part de la syntaxe. L'objectif préfigure la modélisation masquée, avec un encodeur purement linéaire.
  formalism: |
    h = (1 / (2m)) ∑ⱼ v(wₜ₊ⱼ), 0 < |j| ≤ m
    p(wₜ | contexte) ∝ exp(u(wₜ)ᵀ h)
  references: |
    Mikolov et al. | Efficient Estimation of Word Representations in Vector Space | 2013
  related: [word2vec, skip-gram, sac de mots, modèle de langage masqué]
- headword: échantillonnage négatif
  english: negative sampling
  domain: language
  minLevel: 6
  texts: |
    Raccourci où l'on compare le bon mot à quelques mots pris au hasard, plutôt qu'à tout le dictionnaire.
    Technique qui accélère l'apprentissage des vecteurs de mots en opposant chaque vrai couple de voisins à une poignée de faux couples.
    Remplacement de la softmax sur le vocabulaire par des classifications binaires entre une paire observée et k paires tirées au hasard. Le coût d'une mise à jour ne dépend plus de la taille du vocabulaire.
    Word2vec tire les contre-exemples selon la fréquence élevée à la puissance 3/4, ce qui rehausse les mots rares. Contrairement à l'estimation contrastive par le bruit, l'objectif ne corrige pas la loi de tirage : il apprend un logarithme de rapport de probabilités, non un modèle de langage normalisé.
  formalism: |
    L = −ln σ(uᵀv) − ∑ᵢ ln σ(−nᵢᵀv)
    v : mot ; u : vrai contexte ; nᵢ : négatifs
  references: |
    Mikolov et al. | Distributed Representations of Words and Phrases and their Compositionality | 2013
  related: [estimation contrastive par le bruit, softmax hiérarchique, skip-gram, négatif difficile]
- headword: softmax hiérarchique
  english: hierarchical softmax
  domain: language
  minLevel: 7
  texts: |
    Façon de trouver un mot par une courte suite de questions à deux choix, comme au jeu du portrait.
    Technique qui range le vocabulaire dans un arbre, pour calculer la probabilité d'un mot en quelques embranchements au lieu d'examiner tous les mots.
    Couche de sortie qui place les mots aux feuilles d'un arbre et multiplie les probabilités des décisions prises depuis la racine. Avec un arbre binaire équilibré, évaluer un mot a un coût logarithmique.
    La distribution est exactement normalisée, mais sa qualité dépend de l'arbre : un code de Huffman minimise la longueur moyenne des chemins, un regroupement sémantique facilite les décisions. Obtenir toute la distribution reste linéaire, et la descente gloutonne ne donne pas toujours le mot le plus probable.
  formalism: |
    p(w | h) = ∏ₙ σ(sₙ uₙᵀh)
    n : nœuds internes du chemin vers w
    sₙ = ±1 selon la branche suivie
  references: |
    Morin et Bengio | Hierarchical Probabilistic Neural Network Language Model | 2005
  related: [softmax, échantillonnage négatif, codage de Huffman]
- headword: plongement contextuel
  english: contextual embedding
  domain: language
  minLevel: 6
  texts: |
    Description d'un mot qui change selon la phrase : un « avocat » qu'on mange n'est pas celui qui plaide.
    Liste de nombres recalculée pour chaque emploi d'un mot d'après son entourage, ce qui permet d'en distinguer les différents sens.
    Vecteur associé à une occurrence d'un jeton et calculé à partir de la séquence qui la contient. Contrairement à un vecteur statique, c'est un état caché du modèle et non une ligne de table.
    Les couches intermédiaires se transfèrent souvent mieux que la dernière, spécialisée dans l'objectif de préentraînement. L'espace est anisotrope, dominé par quelques dimensions, ce qui gonfle les cosinus en l'absence de standardisation. Un mot découpé en sous-mots demande une règle d'agrégation.
  references: |
    Peters et al. | Deep Contextualized Word Representations | 2018
  related: [plongement lexical, ELMo, BERT, polysémie]
- headword: plongement de phrase
  english: sentence embedding
  domain: language
  minLevel: 5
  texts: |
    Résumé de tout un énoncé en une seule liste de nombres, proche de celles des énoncés de même sens.
    Vecteur unique qui représente le sens d'un court texte, si bien que deux formulations d'une même idée obtiennent des valeurs voisines.
    Représentation de dimension fixe d'un énoncé entier, obtenue en agrégeant les vecteurs de ses jetons. Elle sert à la recherche sémantique, au regroupement et à la détection de paraphrases.
    Un entraînement contrastif est en général nécessaire pour que le cosinus reflète le sens, et le choix des paires définit la similarité apprise. Un vecteur unique rend mal la négation, les nombres et l'inversion des rôles. La moyenne pondérée de vecteurs lexicaux reste une référence utile.
  references: |
    Reimers et Gurevych | Sentence-BERT: Sentence Embeddings using Siamese BERT-Networks | 2019
  related: [Sentence-BERT, doc2vec, plongement lexical, similarité textuelle sémantique]
- headword: hypothèse distributionnelle
  english: distributional hypothesis
  domain: language
  minLevel: 5
  texts: |
    Idée qu'on peut deviner le sens d'un mot en regardant les mots qui lui tiennent compagnie.
    Principe de linguistique selon lequel des mots employés dans les mêmes entourages, comme « thé » et « café », ont des sens voisins.
    Postulat, associé à Harris et à Firth, selon lequel la similarité de sens entre deux mots se reflète dans celle de leurs contextes. Il fonde les plongements lexicaux.
    Il porte sur la substituabilité, relation paradigmatique, plutôt que sur la cooccurrence directe. La définition du contexte, fenêtre, dépendance ou document, détermine la similarité obtenue. Synonymes, antonymes et cohyponymes restent difficiles à séparer, et le lien des mots au monde n'est pas traité.
  references: |
    Harris | Distributional Structure | 1954
  related: [plongement lexical, cooccurrence, word2vec]
- headword: analogie lexicale
  english: word analogy
  domain: language
  minLevel: 5
  texts: |
    Devinette du genre « homme va avec roi, comme femme va avec… », qu'une machine résout par un calcul.
    Rapport identique entre deux couples de mots, comme Paris et France, Rome et Italie, que l'on retrouve en additionnant et soustrayant leurs vecteurs.
    Relation proportionnelle entre quatre mots, modélisée par un décalage à peu près constant entre leurs plongements. On cherche le voisin le plus proche du vecteur b − a + c.
    Le protocole exclut les trois mots de la question ; sinon, la réponse est souvent c lui-même. Une part du succès tient donc au simple voisinage, et les relations flexionnelles réussissent mieux que l'antonymie. Cette exclusion peut aussi exagérer les stéréotypes que l'on prétend mesurer.
  formalism: |
    d = argmax cos(w, b − a + c), w ∉ {a, b, c}
    roi − homme + femme ≈ reine
  references: |
    Mikolov et al. | Linguistic Regularities in Continuous Space Word Representations | 2013
  related: [plongement lexical, word2vec, raisonnement par analogie]
- headword: sac de mots
  english: bag of words
  domain: language
  acronym: BoW
  minLevel: 4
  texts: |
    Façon de décrire un texte en comptant ses mots, comme si on les avait découpés et mélangés.
    Description d'un document par le nombre d'apparitions de chaque mot, sans rien garder de leur ordre ni de la grammaire.
    Représentation d'un texte par le multiensemble de ses termes, soit un vecteur creux de comptes indexé par le vocabulaire. « Le chat suit le chien » et « le chien suit le chat » y sont identiques.
    Ces comptes sont une statistique exhaustive pour un modèle unigramme, et l'échangeabilité qu'ils supposent fonde les modèles thématiques. Les synonymes occupent des axes orthogonaux et la portée de la négation disparaît. Ajouter des n-grammes rétablit un ordre local, au prix de la dimension.
  formalism: |
    x = (c₁, …, cₙ)
    cᵢ : occurrences du terme i dans le texte
  related: [TF-IDF, modèle vectoriel, matrice termes-documents, n-gramme]
- headword: TF-IDF
  english: TF-IDF
  domain: language
  minLevel: 5
  texts: |
    Note qui met en avant les mots répétés dans un texte mais rares dans tous les autres.
    Mesure de l'importance d'un mot dans un document, obtenue en multipliant sa fréquence dans celui-ci par sa rareté dans la collection.
    Pondération égale au produit de la fréquence d'un terme dans un document par le logarithme de l'inverse de la proportion de documents qui le contiennent. Un terme présent partout reçoit un poids nul.
    Le second facteur est l'information propre de l'événement « le document contient le terme ». Fréquence sous-linéaire, lissage et normalisation varient selon les bibliothèques. Contrairement à BM25, la fréquence ne sature pas. Les statistiques doivent s'estimer sur le seul jeu d'entraînement.
  formalism: |
    w(t, d) = tf(t, d) × log(N / df(t))
    tf : occurrences de t dans d
    df : documents contenant t, parmi N
  references: |
    Spärck Jones | A Statistical Interpretation of Term Specificity and Its Application in Retrieval | 1972
  related: [BM25, sac de mots, modèle vectoriel]
- headword: n-gramme
  english: n-gram
  domain: language
  minLevel: 4
  texts: |
    Petit groupe de deux, trois ou quatre mots qui se suivent, pris n'importe où dans un texte.
    Suite d'un nombre fixé de mots ou de lettres consécutifs, que l'on compte dans des textes pour savoir ce qui s'enchaîne souvent.
    Sous-séquence contiguë de n éléments d'un texte. Les modèles de langage qui les comptent font une hypothèse de Markov : chaque mot ne dépend que des n − 1 précédents.
    Le nombre de séquences possibles croît comme |V|ⁿ : la plupart ne sont jamais observées et reçoivent une probabilité nulle sans lissage. Aucune généralisation ne relie les mots voisins par le sens. Leur recouvrement fonde BLEU, ROUGE et la détection de doublons ou de contamination.
  formalism: |
    P(w | h) = C(h w) / C(h)
    h : les n − 1 mots précédents ; C : compte
  references: |
    Shannon | A Mathematical Theory of Communication | 1948
  related: [modèle de langage, chaîne de Markov, lissage de Kneser-Ney, cooccurrence]
- headword: matrice termes-documents
  english: term-document matrix
  domain: language
  minLevel: 5
  texts: |
    Grand tableau avec une ligne par mot et une colonne par texte, où l'on note des comptes.
    Tableau qui indique combien de fois chaque mot apparaît dans chacun des textes d'une collection, et qui contient surtout des zéros.
    Tableau creux qui croise le vocabulaire et les textes d'un corpus, chaque case portant une présence, un compte ou un poids. Ses colonnes représentent les textes, ses lignes les mots.
    Stockée par lignes creuses, elle constitue un index inversé. Dans le cas binaire, XXᵀ compte les cooccurrences par document et XᵀX les termes communs. Ses approximations de rang faible donnent l'analyse sémantique latente ou, sous contrainte de positivité, des thèmes.
  formalism: |
    X ∈ ℝᵐˣⁿ, pour m termes et n documents
    Xᵢⱼ : poids du terme i dans le document j
  references: |
    Manning et al. | Introduction to Information Retrieval | 2008
  related: [sac de mots, modèle vectoriel, analyse sémantique latente, index inversé]
- headword: cooccurrence
  english: co-occurrence
  domain: language
  minLevel: 5
  texts: |
    Fait que deux mots se trouvent ensemble dans un même passage, comme « pluie » et « parapluie ».
    Présence de deux mots dans une même phrase ou à faible distance, dont la répétition signale qu'ils sont liés.
    Apparition conjointe de deux unités dans un même contexte : fenêtre, phrase, document ou relation syntaxique. Ses comptes forment la matière première de la sémantique distributionnelle.
    Les comptes bruts reflètent surtout la fréquence des mots : on les compare à l'effectif attendu sous indépendance, par information mutuelle ou rapport de vraisemblance. Au second ordre, deux mots partagent leurs voisins sans forcément se rencontrer. Une collocation est une association devenue conventionnelle.
  references: |
    Dunning | Accurate Methods for the Statistics of Surprise and Coincidence | 1993
  related: [information mutuelle ponctuelle, hypothèse distributionnelle, expression polylexicale]
- headword: information mutuelle ponctuelle
  english: pointwise mutual information
  domain: language
  acronym: PMI
  minLevel: 6
  texts: |
    Note qui dit si deux mots se rencontrent plus souvent que par pur hasard.
    Mesure de l'attirance entre deux mots, qui compare la fréquence de leurs rencontres à celle qu'on attendrait s'ils n'avaient aucun lien.
    Logarithme du rapport entre la probabilité conjointe de deux événements et le produit de leurs probabilités. Nulle sous indépendance, elle est positive quand ils s'attirent.
    Son espérance sous la loi jointe est l'information mutuelle. Elle surévalue les paires rares et vaut −∞ pour celles jamais observées : on tronque ses valeurs négatives, on impose un effectif minimal ou on lisse les contextes. La diviser par −log p(x, y) la ramène entre −1 et 1.
  formalism: |
    PMI(x, y) = log(p(x, y) / (p(x) p(y)))
    PPMI = max(PMI, 0)
  references: |
    Church et Hanks | Word Association Norms, Mutual Information, and Lexicography | 1990
  related: [information mutuelle, cooccurrence, skip-gram]
- headword: analyse sémantique latente
  english: latent semantic analysis
  domain: language
  acronym: LSA
  aliases: [indexation sémantique latente, LSI]
  minLevel: 6
  category: reduction
  texts: |
    Méthode qui rétrécit un immense tableau de mots comptés, pour faire ressortir ceux qui parlent des mêmes choses.
    Méthode d'algèbre qui résume un tableau de mots et de documents par quelques axes, afin de rapprocher des textes au vocabulaire différent.
    Réduction de la matrice termes-documents par décomposition en valeurs singulières tronquée. Mots et documents sont plongés dans un même espace, ce qui atténue l'effet de la synonymie.
    L'approximation est optimale en norme de Frobenius, critère qui correspond à un bruit gaussien peu adapté aux comptes, d'où une pondération préalable. Les axes, signés, s'interprètent mal, et la polysémie subsiste. Un nouveau document se projette sans recalcul, mais ne modifie pas la base.
  formalism: |
    X ≈ Uₖ Σₖ Vₖᵀ
    nouveau document : d ↦ Σₖ⁻¹ Uₖᵀ d
  references: |
    Deerwester et al. | Indexing by Latent Semantic Analysis | 1990
  related: [modèle thématique, décomposition en valeurs singulières, matrice termes-documents, allocation de Dirichlet latente]
- headword: modèle thématique
  english: topic model
  domain: language
  aliases: [modèle de sujets]
  minLevel: 5
  texts: |
    Type de programme qui découvre tout seul les grands sujets abordés dans une pile de textes.
    Famille de méthodes qui dégagent d'une collection des groupes de mots formant des sujets, sans qu'on leur en donne la liste.
    Famille de méthodes non supervisées qui décrivent chaque document comme un mélange de sujets latents, et chaque sujet par des poids sur le vocabulaire. Elles servent à explorer un corpus.
    Les résultats dépendent du nombre de sujets, du prétraitement et de l'initialisation, et se dégradent sur les textes courts. Une meilleure perplexité ne rend pas les sujets plus lisibles : on recourt à des scores de cohérence ou à des tests d'intrus. Les nommer reste une interprétation.
  formalism: |
    p(w | d) = ∑ₖ p(w | k) p(k | d)
    w : mot ; d : document ; k : sujet
  references: |
    Blei | Probabilistic Topic Models | 2012
  related: [allocation de Dirichlet latente, analyse sémantique latente, factorisation en matrices non négatives]
- headword: allocation de Dirichlet latente
  english: latent Dirichlet allocation
  domain: language
  acronym: LDA
  minLevel: 6
  texts: |
    Méthode qui imagine chaque texte écrit en piochant dans des sacs de mots, un par sujet, et retrouve ces sacs.
    Méthode de 2003 qui suppose que chaque mot d'un document vient d'un sujet tiré au sort, puis reconstitue ces sujets et leurs proportions.
    Modèle thématique bayésien où chaque document tire ses proportions de sujets d'une loi a priori sur le simplexe, puis chaque mot un sujet et un terme de ce sujet.
    La loi a posteriori s'approche par inférence variationnelle ou par échantillonnage de Gibbs marginalisé. Un petit α concentre chaque document sur peu de sujets ; cet a priori ne peut exprimer leurs corrélations positives. Contrairement à pLSA, le modèle attribue une probabilité aux documents nouveaux.
  formalism: |
    θ ∼ Dirichlet(α), pour chaque document
    z ∼ Cat(θ), puis w ∼ Cat(φ(z)), par mot
    φ(z) : loi des mots du sujet z
  references: |
    Blei et al. | Latent Dirichlet Allocation | 2003
  related: [modèle thématique, loi de Dirichlet, analyse sémantique latente]
- headword: lissage de Laplace
  english: Laplace smoothing
  domain: language
  aliases: [lissage additif]
  minLevel: 5
  texts: |
    Ruse qui ajoute un à tous les comptes, pour qu'un mot jamais vu ne paraisse pas impossible.
    Correction qui fait comme si chaque cas avait été observé une fois de plus, afin qu'aucune probabilité ne soit nulle.
    Estimation d'une loi catégorielle qui ajoute un pseudo-compte de 1 à chaque issue avant de normaliser. Elle évite qu'un événement absent de l'entraînement annule tout un produit de probabilités.
    C'est la moyenne a posteriori sous une loi de Dirichlet uniforme ; Lidstone généralise à un pseudo-compte quelconque. Suffisant pour le classifieur bayésien naïf, il convient mal aux n-grammes : le vocabulaire dépassant de loin les effectifs, presque toute la masse va aux suites jamais vues.
  formalism: |
    P(w) = (C(w) + 1) / (N + |V|)
    C : compte ; N : total ; V : vocabulaire
  references: |
    Manning et Schütze | Foundations of Statistical Natural Language Processing | 1999
  related: [lissage de Kneser-Ney, estimation de Good-Turing, classifieur bayésien naïf]
- headword: lissage de Kneser-Ney
  english: Kneser-Ney smoothing
  domain: language
  minLevel: 7
  texts: |
    Ruse qui, devant un début de phrase inconnu, parie sur les mots déjà vus après beaucoup de mots différents.
    Méthode qui estime la chance d'une suite de mots inédite d'après la variété des contextes où apparaît son dernier mot, plutôt que sa fréquence.
    Estimation des n-grammes qui retranche une constante à chaque compte et redistribue cette masse selon une probabilité de continuation. Celle-ci est proportionnelle au nombre de prédécesseurs distincts d'un mot.
    La loi d'ordre inférieur découle d'une contrainte de conservation des marginales : « Francisco », fréquent mais presque toujours précédé de « San », y pèse peu. La version modifiée de Chen et Goodman emploie trois décotes. La forme interpolée approche un processus de Pitman-Yor hiérarchique.
  formalism: |
    P(w|v) = max(C(vw) − δ, 0) / C(v) + λ(v) Q(w)
    Q(w) ∝ nombre de mots distincts précédant w
    δ : décote ; λ(v) : masse libérée
  references: |
    Kneser et Ney | Improved Backing-off for M-gram Language Modeling | 1995
  related: [modèle de repli, estimation de Good-Turing, lissage de Laplace, n-gramme]
- headword: estimation de Good-Turing
  english: Good-Turing estimation
  domain: language
  minLevel: 7
  texts: |
    Façon de prévoir la chance de rencontrer un mot nouveau en comptant ceux qu'on n'a vus qu'une fois.
    Méthode née du déchiffrement de messages pendant la Seconde Guerre mondiale, qui évalue la probabilité de l'inédit d'après les cas observés une seule fois.
    Méthode qui corrige le compte des événements vus r fois à l'aide du nombre de ceux vus r + 1 fois. La masse totale des événements inobservés est estimée par la part des hapax dans l'échantillon.
    Pour les grands r, les fréquences de fréquences sont bruitées ou nulles : on les lisse par régression log-log, ou l'on garde les comptes bruts. Sous tirage i.i.d., le biais sur la masse manquante est en O(1/N). La méthode ne dit pas comment répartir cette masse.
  formalism: |
    r* = (r + 1) Nᵣ₊₁ / Nᵣ
    masse inobservée ≈ N₁ / N
    Nᵣ : types vus r fois ; N : occurrences
  references: |
    Good | The Population Frequencies of Species and the Estimation of Population Parameters | 1953
  related: [hapax, modèle de repli, lissage de Laplace, lissage de Kneser-Ney]
- headword: modèle de repli
  english: back-off model
  domain: language
  aliases: [repli de Katz]
  minLevel: 6
  texts: |
    Programme qui, s'il ne connaît pas une longue suite de mots, se rabat sur une plus courte.
    Méthode de prédiction qui raccourcit le contexte, de trois mots à deux puis à un, tant que la suite cherchée n'a jamais été observée.
    Modèle à n-grammes qui emploie l'ordre le plus élevé si la séquence est attestée, et sinon l'ordre inférieur multiplié par un coefficient. L'interpolation, elle, mélange toujours tous les ordres.
    Il faut décoter les comptes observés, par Good-Turing chez Katz, et calculer le coefficient pour que la distribution somme à 1. Le « stupid backoff » y renonce et applique un facteur fixe de 0,4 : ses scores ne sont pas des probabilités, mais suffisent sur de très grands corpus.
  formalism: |
    P(w | h) = P*(w | h) si C(hw) > 0
    P(w | h) = α(h) P(w | h′) sinon
    P* : loi décotée ; h′ : h sans son premier mot
  references: |
    Katz | Estimation of Probabilities from Sparse Data for the Language Model Component of a Speech Recognizer | 1987
  related: [lissage de Kneser-Ney, estimation de Good-Turing, n-gramme]
- headword: loi de Zipf
  english: Zipf's law
  domain: language
  minLevel: 5
  category: distribution
  texts: |
    Constat que quelques mots reviennent tout le temps, alors que la plupart sont très rares.
    Régularité selon laquelle le deuxième mot le plus courant apparaît environ deux fois moins que le premier, et le dixième dix fois moins.
    Relation empirique selon laquelle la fréquence d'un mot est à peu près inversement proportionnelle à son rang. En échelle log-log, elle dessine une droite de pente voisine de −1.
    Mandelbrot ajoute un décalage au rang pour mieux ajuster la tête. Sa longue traîne s'accompagne d'une croissance sous-linéaire du vocabulaire, la loi de Heaps. Des frappes aléatoires produisent une courbe semblable : la relation ne prouve donc à elle seule aucun mécanisme linguistique.
  formalism: |
    f(r) ∝ 1 / rˢ, avec s ≈ 1
    r : rang par fréquence décroissante
  references: |
    Zipf | Human Behavior and the Principle of Least Effort | 1949
  related: [loi de puissance, hapax, mot vide]
- headword: hapax
  english: hapax legomenon
  domain: language
  minLevel: 5
  texts: |
    Mot qu'on ne rencontre qu'une seule fois dans tout un livre.
    Mot dont il n'existe qu'une seule apparition dans un texte ou dans une collection de textes.
    Forme dont la fréquence vaut exactement 1 dans un corpus donné. Ces formes représentent souvent près de la moitié du vocabulaire, mais une faible part des occurrences.
    Leur nombre dépend de la tokenisation et de la lemmatisation, et mêle néologismes, noms propres et coquilles. Rapporté à la taille du corpus, il estime la probabilité que la prochaine occurrence soit inédite ; Baayen en tire une mesure de la productivité des affixes.
  related: [loi de Zipf, estimation de Good-Turing, mot hors vocabulaire]
- headword: sous-mot
  english: subword
  domain: language
  minLevel: 5
  texts: |
    Petit morceau de mot réutilisable, comme « re », « dessin » et « er » dans « redessiner ».
    Fragment de texte entre la lettre et le mot entier, qui permet à un modèle d'écrire même les termes rares en plusieurs morceaux.
    Unité de segmentation intermédiaire, apprise sur les fréquences d'un corpus : les formes courantes restent entières, les formes rares sont décomposées. Un vocabulaire fini couvre ainsi un lexique ouvert.
    Ces unités statistiques ne coïncident qu'en partie avec les morphèmes et conviennent mal aux morphologies non concaténatives. Une espace, une majuscule ou une coquille change tout le découpage. Une chaîne admet plusieurs segmentations, dont le modèle ne voit d'ordinaire que la forme canonique.
  references: |
    Sennrich et al. | Neural Machine Translation of Rare Words with Subword Units | 2016
  related: [jeton, tokenisation, codage par paires d'octets, WordPiece]
- headword: codage par paires d'octets
  english: byte-pair encoding
  domain: language
  acronym: BPE
  minLevel: 5
  texts: |
    Recette qui fabrique des bouts de mots en collant, encore et encore, les deux morceaux le plus souvent voisins.
    Méthode qui construit un vocabulaire à partir des lettres, en soudant à chaque étape les deux éléments qui se suivent le plus fréquemment.
    Algorithme de tokenisation qui fusionne itérativement les deux symboles adjacents les plus fréquents, jusqu'à la taille de vocabulaire voulue. On segmente un texte en rejouant les fusions dans l'ordre appris.
    Issu d'une méthode de compression de 1994, il est glouton et ne minimise pas la longueur des séquences. Partir des 256 octets supprime tout symbole inconnu, mais un jeton peut couper un caractère UTF-8. Une présegmentation interdit en général les fusions entre mots.
  formalism: |
    (a, b) = argmax C(a b), puis a b → ab
    taille finale = alphabet + nombre de fusions
  references: |
    Gage | A New Algorithm for Data Compression | 1994
    Sennrich et al. | Neural Machine Translation of Rare Words with Subword Units | 2016
  related: [WordPiece, tokenisation unigramme, SentencePiece, tokenisation]
- headword: WordPiece
  english: WordPiece
  domain: language
  minLevel: 6
  texts: |
    Façon de couper un mot en prenant chaque fois le plus long début que la machine connaît.
    Méthode de découpage créée par Google et employée par BERT, où les fragments qui continuent un mot sont marqués de deux dièses.
    Algorithme de sous-mots qui retient les fusions augmentant le plus la vraisemblance du corpus, plutôt que les plus fréquentes. Dans BERT, il segmente chaque mot par plus long préfixe connu.
    Conçu pour la recherche vocale en japonais et en coréen, il n'a besoin que du vocabulaire pour segmenter, sans liste de fusions. Dans BERT, un seul caractère inconnu fait remplacer le mot entier par un jeton d'inconnu, et la présegmentation ne conserve pas les espaces.
  formalism: |
    score usuel(a, b) = C(ab) / (C(a) C(b))
    C : compte dans le corpus
  references: |
    Schuster et Nakajima | Japanese and Korean Voice Search | 2012
  related: [codage par paires d'octets, tokenisation unigramme, SentencePiece, BERT]
- headword: SentencePiece
  english: SentencePiece
  domain: language
  minLevel: 6
  category: software
  texts: |
    Outil de Google qui découpe les textes de toutes les langues, même celles qui s'écrivent sans espaces.
    Logiciel libre de Google qui apprend à découper du texte brut, en traitant l'espace comme un caractère parmi les autres.
    Bibliothèque de tokenisation indépendante de la langue, qui s'entraîne sans segmentation préalable en mots. Elle met en œuvre le codage par paires et le modèle unigramme, et note l'espace par le symbole ▁.
    Le décodage restitue exactement le texte normalisé, non l'original : une normalisation de type NFKC s'applique par défaut. Règles et vocabulaire tiennent dans un fichier autonome. Elle opère sur les caractères Unicode, avec un repli facultatif sur les octets pour ceux qu'elle ne couvre pas.
  references: |
    Kudo et Richardson | SentencePiece: A simple and language independent subword tokenizer and detokenizer for Neural Text Processing | 2018
  related: [tokenisation unigramme, codage par paires d'octets, WordPiece, tokenisation]
- headword: tokenisation unigramme
  english: unigram tokenization
  domain: language
  minLevel: 7
  texts: |
    Recette qui part d'une énorme boîte de bouts de mots et jette peu à peu les moins utiles.
    Méthode qui donne une probabilité à chaque fragment de mot, puis choisit, parmi tous les découpages d'un texte, le plus probable.
    Segmentation en sous-mots fondée sur un modèle qui les suppose indépendants. Le vocabulaire s'obtient par élagage d'un grand inventaire, et le meilleur découpage par l'algorithme de Viterbi.
    L'apprentissage alterne espérance-maximisation et retrait des unités dont la perte réduit le moins la vraisemblance, en gardant les caractères. Le modèle définit une loi sur les segmentations : en tirer au hasard pendant l'entraînement régularise, surtout quand les données sont rares.
  formalism: |
    s* = argmax ∏ᵢ p(sᵢ)
    sur les découpages s = (s₁, …, sₙ) du texte
  references: |
    Kudo | Subword Regularization: Improving Neural Network Translation Models with Multiple Subword Candidates | 2018
  related: [SentencePiece, codage par paires d'octets, WordPiece, tokenisation]
- headword: jeton spécial
  english: special token
  domain: language
  aliases: [jeton de contrôle]
  minLevel: 5
  texts: |
    Nom donné à tous les signaux invisibles glissés parmi les mots pour guider une machine, comme des panneaux.
    Tout symbole réservé qui n'appartient pas au texte, mais en indique la structure à un modèle : début, séparation, changement d'interlocuteur.
    Catégorie d'entrées du vocabulaire réservées à une fonction de contrôle plutôt qu'à un contenu : délimiter, masquer ou signaler un rôle. Le tokeniseur ne les découpe jamais.
    Leur sens ne vient que de l'entraînement : en ajouter un demande d'apprendre son plongement, et en omettre ou en doubler un dégrade les résultats sans erreur visible. Leur graphie, si elle figure dans un texte non fiable, doit être encodée comme du texte ordinaire pour éviter l'usurpation de rôle.
  related: [jeton de fin de séquence, jeton de remplissage, jeton CLS, jeton]
- headword: jeton de fin de séquence
  english: end-of-sequence token
  domain: language
  acronym: EOS
  minLevel: 5
  texts: |
    Signal invisible qu'une machine écrit elle-même pour dire « j'ai terminé ».
    Symbole réservé qu'un modèle apprend à produire quand son texte est complet, et qui arrête la génération.
    Symbole du vocabulaire placé au terme de chaque exemple, dont l'émission interrompt le décodage. Il permet à un modèle autorégressif de répartir sa probabilité entre des textes de toutes longueurs.
    Si sa probabilité décroît trop vite, une part de la masse fuit vers les suites infinies ; surestimée, elle fait préférer les sorties courtes à la recherche en faisceau. Le confondre avec le remplissage, exclu de la perte, donne un modèle qui n'apprend pas à s'arrêter.
  related: [jeton spécial, séquence d'arrêt, jeton de remplissage]
- headword: jeton de remplissage
  english: padding token
  domain: language
  acronym: PAD
  minLevel: 5
  texts: |
    Case vide ajoutée aux phrases trop courtes pour qu'elles aient toutes la même longueur.
    Symbole sans signification qui complète les textes les plus courts d'un lot, afin de les ranger dans un même tableau rectangulaire.
    Symbole neutre qui égalise la longueur des séquences d'un mini-lot. Un masque l'exclut de l'attention et du calcul de la perte.
    En génération par lots avec un décodeur, on le place à gauche et l'on corrige les indices de position, pour que chaque suite parte d'un vrai jeton. Il gaspille du calcul, que réduisent le tri par longueur et la concaténation d'exemples. L'inclure dans une moyenne fausse les plongements.
  related: [jeton spécial, mini-lot, jeton de fin de séquence]
- headword: jeton CLS
  english: CLS token
  domain: language
  aliases: [jeton de classification]
  minLevel: 6
  texts: |
    Case ajoutée tout au début d'une phrase, où la machine rassemble ce qu'elle a retenu de l'ensemble.
    Symbole placé en tête d'un texte, qui recueille des informations sur tous les mots et sert ensuite à ranger le texte dans une catégorie.
    Symbole préfixé à l'entrée d'un encodeur, dont l'état final tient lieu de représentation de toute la séquence. BERT et le transformeur de vision y branchent leur tête de classification.
    Il réalise une agrégation apprise par attention, qui ne vaut que pour l'objectif entraîné : sans ajustement, il fait un médiocre plongement de phrase. Sous masque causal, la première position ne voit pas la suite ; on prend alors la dernière ou la moyenne des états.
  formalism: |
    p(y | x) = softmax(W h₀ + b)
    h₀ : état final de la première position
  references: |
    Devlin et al. | BERT: Pre-training of Deep Bidirectional Transformers for Language Understanding | 2019
  related: [jeton spécial, BERT, plongement de phrase]
- headword: mot hors vocabulaire
  english: out-of-vocabulary word
  domain: language
  acronym: OOV
  aliases: [mot inconnu]
  minLevel: 5
  texts: |
    Terme qu'une machine ne reconnaît pas, parce qu'il ne figure pas dans sa liste.
    Terme absent du répertoire d'un modèle, comme un nom propre rare, un néologisme ou une faute de frappe.
    Forme rencontrée à l'utilisation mais absente du lexique fixé à l'entraînement. Elle est classiquement remplacée par un jeton unique d'inconnu, qui efface son identité.
    Un système de reconnaissance vocale à lexique fermé commet au moins une erreur par occurrence, souvent propagée aux voisins. Regrouper davantage de formes sous l'inconnu abaisse artificiellement la perplexité. Sous-mots et octets règlent la couverture, sans garantir une bonne représentation des formes rares.
  related: [vocabulaire, sous-mot, hapax]
- headword: mot vide
  english: stop word
  domain: language
  minLevel: 4
  texts: |
    Petit terme comme « le », « de » ou « et », si courant qu'une machine le laisse parfois de côté.
    Terme très fréquent qui renseigne peu sur le sujet d'un texte, et que l'on retire souvent avant une recherche ou un comptage.
    Forme jugée non discriminante, surtout grammaticale, que l'on exclut de l'indexation ou d'un sac de mots au moyen d'une liste ou d'un seuil de fréquence.
    La liste dépend de la langue, du domaine et du tokeniseur. Le filtrage raccourcit l'index, mais détruit négations et expressions exactes, et confond des homographes comme « or » ou « été ». Inutile pour les transformeurs, il supprime justement le signal qu'exploite la stylométrie.
  references: |
    Manning et al. | Introduction to Information Retrieval | 2008
  related: [TF-IDF, sac de mots, loi de Zipf]
- headword: lemmatisation
  english: lemmatization
  domain: language
  minLevel: 5
  texts: |
    Retour d'un mot à sa forme du dictionnaire : « chevaux » devient « cheval » et « irons » devient « aller ».
    Opération qui remplace chaque mot conjugué ou accordé par sa forme de référence, comme l'infinitif ou le masculin singulier.
    Association de chaque forme fléchie à la forme canonique de son lexème, d'après un lexique et le contexte. Contrairement à la racinisation, elle produit un vrai mot et ne défait pas la dérivation.
    Elle dépend de la catégorie, « avions » relevant d'« avion » ou d'« avoir », et parfois du sens, comme « suis ». Pour les formes inconnues, on prédit une suite d'éditions ou l'on génère caractère par caractère. Les conventions sur les pronoms et les participes varient entre corpus.
  related: [racinisation, analyse morphologique, étiquetage morphosyntaxique, normalisation de texte]
- headword: racinisation
  english: stemming
  domain: language
  aliases: [désuffixation]
  minLevel: 5
  texts: |
    Coup de ciseaux sur la fin des mots : « chanter » et « chanteur » deviennent tous deux « chant ».
    Opération qui coupe les terminaisons selon des règles simples, pour regrouper les mots d'une même famille sous un même début.
    Réduction heuristique d'un mot à un radical par suppression d'affixes, sans dictionnaire ni contexte. Le résultat n'est pas nécessairement un mot de la langue.
    Elle accroît le rappel au prix de la précision, en fusionnant à tort des mots comme « port » et « porter », et laisse séparées les formes irrégulières comme « œil » et « yeux ». Les règles sont propres à chaque langue et doivent être identiques pour l'index et les requêtes.
  references: |
    Porter | An Algorithm for Suffix Stripping | 1980
  related: [lemmatisation, normalisation de texte, analyse morphologique]
- headword: normalisation de texte
  english: text normalization
  domain: language
  minLevel: 5
  texts: |
    Toilette d'un message pour que la même chose s'écrive toujours pareil : « BJR » et « Bonjour » deviennent « bonjour ».
    Mise sous une forme uniforme des majuscules, des accents, des abréviations et des nombres, avant qu'un programme traite un document.
    Prétraitement qui ramène les variantes graphiques à une forme canonique : casse, codage des caractères, ponctuation, abréviations. En synthèse vocale, il développe nombres et symboles en mots prononçables.
    L'opération perd de l'information, en confondant « Pierre » et « pierre » ou « côte » et « côté », et doit être identique à l'entraînement et à l'usage. La verbalisation dépend du contexte : « 1/2 » peut être une fraction ou une date. Ses choix modifient sensiblement les métriques.
  references: |
    Sproat et al. | Normalization of Non-Standard Words | 2001
  related: [prétraitement, Unicode, lemmatisation, normalisation inverse du texte]
- headword: segmentation en phrases
  english: sentence splitting
  domain: language
  minLevel: 5
  category: text-task
  texts: |
    Travail qui repère les vrais points finaux d'un texte, sans se laisser piéger par celui de « M. Dupont ».
    Découpage automatique d'un texte aux endroits où un énoncé se termine, en distinguant les points finaux de ceux des abréviations.
    Détection des frontières entre énoncés successifs, qui demande de désambiguïser la ponctuation : abréviations, initiales, nombres, citations. Elle repose sur des règles ou sur un classifieur.
    Un même point peut clore une abréviation et un énoncé. Punkt apprend les abréviations sans supervision, comme des collocations avec le point. Titres, listes, transcriptions orales et langues sans ponctuation finale, comme le thaï, demandent des modèles contextuels ; les erreurs se propagent à l'analyse et à l'alignement.
  references: |
    Kiss et Strunk | Unsupervised Multilingual Sentence Boundary Detection | 2006
  related: [tokenisation, découpage en passages, restauration de la ponctuation]
- headword: expression régulière
  english: regular expression
  domain: language
  aliases: [expression rationnelle, regex]
  minLevel: 4
  texts: |
    Formule qui décrit une forme de texte à chercher, par exemple « cinq chiffres à la suite ».
    Motif écrit avec des symboles spéciaux, qui permet de trouver ou de vérifier des suites de caractères, comme des dates ou des codes postaux.
    Notation qui décrit un ensemble de chaînes par concaténation, union et répétition. D'après le théorème de Kleene, elle définit exactement les langages reconnus par les automates finis.
    Elle ne peut décrire un parenthésage de profondeur arbitraire. La simulation de l'automate de Thompson coûte O(mn) pour un motif de taille m, alors qu'un moteur à retour sur trace peut prendre un temps exponentiel. Les références arrière sortent du cadre rationnel et rendent l'appariement NP-complet.
  formalism: |
    r ::= ∅ | ε | a | r r | r + r | r*
    ε : mot vide ; + : union ; * : répétition
  references: |
    Kleene | Representation of Events in Nerve Nets and Finite Automata | 1956
  related: [automate fini, grammaire formelle, hiérarchie de Chomsky]
- headword: distance de Levenshtein
  english: Levenshtein distance
  domain: language
  aliases: [distance d'édition]
  minLevel: 4
  category: distance
  texts: |
    Nombre de lettres à ajouter, enlever ou changer pour passer d'un mot à un autre.
    Mesure de l'écart entre deux mots par le plus petit nombre de retouches nécessaires : une seule entre « poule » et « boule ».
    Nombre minimal d'insertions, de suppressions et de substitutions transformant une chaîne en une autre. Il se calcule par programmation dynamique en O(mn), pour des longueurs m et n.
    Deux lignes de la table suffisent, et un seuil k ramène le temps à O(kn). Aucun algorithme exact fortement sous-quadratique n'existe sous l'hypothèse forte du temps exponentiel. La variante de Damerau ajoute les transpositions ; appliquée aux mots, elle fonde le taux d'erreur de mots.
  formalism: |
    D(i, 0) = i ; D(0, j) = j
    D(i, j) = minimum de D(i−1, j) + 1,
    D(i, j−1) + 1 et D(i−1, j−1) + 1[aᵢ ≠ bⱼ]
  references: |
    Wagner et Fischer | The String-to-String Correction Problem | 1974
  related: [distance de Hamming, correcteur orthographique, taux d'erreur de mots]
- headword: Unicode
  english: Unicode
  domain: language
  minLevel: 4
  texts: |
    Grand catalogue mondial qui donne un numéro à chaque lettre, signe et émoji.
    Norme internationale qui numérote les caractères de presque toutes les écritures, pour qu'un texte se lise de la même façon sur tous les appareils.
    Standard qui attribue un point de code et des propriétés à chaque caractère. Les formats UTF-8, UTF-16 et UTF-32 traduisent ces numéros en octets.
    Un caractère perçu peut compter plusieurs points de code : « é » existe précomposé ou décomposé, d'où les formes normales NFC et NFD. UTF-8 emploie un à quatre octets par point, ce qui désavantage certaines écritures dans un tokeniseur à octets. Homoglyphes et caractères invisibles trompent les filtres.
  formalism: |
    points de code : de U+0000 à U+10FFFF
    é = U+00E9, soit C3 A9 en UTF-8
  related: [normalisation de texte, octet, tokenisation]
- headword: étiquetage morphosyntaxique
  english: part-of-speech tagging
  domain: language
  aliases: [étiquetage grammatical, POS tagging]
  minLevel: 5
  category: text-task
  texts: |
    Travail d'une machine qui écrit sous chaque mot s'il est un nom, un verbe ou un adjectif.
    Attribution automatique de sa classe grammaticale à chaque mot d'une phrase, en s'aidant du contexte : « ferme » peut être nom, verbe ou adjectif.
    Tâche qui associe à chaque mot sa partie du discours, parfois complétée de traits comme le genre et le nombre. Modèles de Markov cachés, champs aléatoires conditionnels et encodeurs neuronaux s'y appliquent.
    Choisir l'étiquette la plus fréquente de chaque mot dépasse déjà 90 % sur la presse anglaise ; à 97 % par mot, près d'une phrase sur deux contient encore une erreur. Les difficultés restantes tiennent aux mots inconnus, au changement de domaine et aux incohérences d'annotation.
  references: |
    Brill | A Simple Rule-Based Part of Speech Tagger | 1992
  related: [étiquetage de séquences, analyse morphologique, analyse syntaxique]
- headword: étiquetage de séquences
  english: sequence labeling
  domain: language
  minLevel: 5
  texts: |
    Tout exercice où une machine colle une gommette sur chaque élément d'une file, en regardant ses voisins.
    Famille de tâches où l'on attribue une catégorie, quelle qu'elle soit, à chacun des éléments d'une suite plutôt qu'à la suite entière.
    Problème général de prédiction structurée, dont la sortie compte exactement une classe par position de l'entrée. Les classes voisines étant dépendantes, on les décode souvent conjointement.
    Avec des dépendances d'ordre un et K classes, l'algorithme de Viterbi trouve l'optimum en O(nK²). La normalisation globale des champs aléatoires conditionnels évite le biais d'étiquette des modèles normalisés localement. Avec un encodeur contextuel puissant, des décisions indépendantes font souvent presque aussi bien.
  formalism: |
    ŷ = argmax ∑ₜ (e(yₜ, x, t) + a(yₜ₋₁, yₜ))
    e : score local ; a : score de transition
  references: |
    Lafferty et al. | Conditional Random Fields: Probabilistic Models for Segmenting and Labeling Sequence Data | 2001
  related: [étiquetage morphosyntaxique, reconnaissance d'entités nommées, format BIO, champ aléatoire conditionnel]
- headword: format BIO
  english: BIO tagging
  domain: language
  aliases: [IOB2, schéma BIO]
  minLevel: 6
  texts: |
    Code à trois lettres qui dit si un mot commence un groupe, le continue ou reste en dehors.
    Convention qui marque chaque mot comme début, intérieur ou extérieur d'un groupe, pour délimiter par exemple un nom de plusieurs mots.
    Codage de segments par une étiquette par jeton : B pour le premier, I pour les suivants, O hors segment. Il ramène le repérage d'entités à un étiquetage de séquences.
    Le préfixe B sépare deux segments adjacents de même type, mais ni l'imbrication ni la discontinuité ne sont représentables. Un I après un O est invalide : on contraint le décodage ou l'on répare, choix qui modifie le score. BIOES distingue en plus fins et segments d'un seul jeton.
  formalism: |
    Marie/B-PER Curie/I-PER vit/O à/O Paris/B-LOC
  references: |
    Ramshaw et Marcus | Text Chunking using Transformation-Based Learning | 1995
  related: [étiquetage de séquences, reconnaissance d'entités nommées, analyse syntaxique de surface]
- headword: analyse morphologique
  english: morphological analysis
  domain: language
  minLevel: 5
  category: text-task
  texts: |
    Démontage d'un mot pour comprendre ses pièces : dans « chanterons », on trouve « chanter », le futur et « nous ».
    Étude automatique de la forme d'un mot, qui en sépare le radical, les préfixes et les terminaisons et en déduit le genre, le nombre ou le temps.
    Tâche qui décompose un mot en morphèmes ou lui associe un lemme et des traits flexionnels. Hors contexte, une forme reçoit souvent plusieurs lectures.
    Des transducteurs finis composent lexique et règles d'alternance, et s'inversent pour la génération. Les langues agglutinantes, comme le turc ou le finnois, excluent l'énumération des formes. Syncrétisme, réduplication et racines consonantiques mettent en défaut une simple segmentation linéaire.
  references: |
    Beesley et Karttunen | Finite State Morphology | 2003
  related: [lemmatisation, étiquetage morphosyntaxique, racinisation]
- headword: analyse syntaxique
  english: parsing
  domain: language
  minLevel: 4
  category: text-task
  texts: |
    Travail d'une machine qui cherche comment une phrase est construite, comme dans un exercice de grammaire.
    Recherche automatique de la structure grammaticale d'une phrase, quelle que soit la façon de la représenter.
    Tâche générale qui associe à une suite de mots sa structure grammaticale, selon une grammaire ou un modèle appris. Elle doit choisir entre de nombreuses lectures, comme dans « il voit l'homme avec un télescope ».
    Le nombre d'arbres binaires croît comme les nombres de Catalan ; la programmation dynamique les factorise en temps polynomial, tandis que les systèmes à transitions renoncent à l'optimum pour un temps linéaire. Rattachement prépositionnel et coordination concentrent les erreurs, car ils exigent des connaissances sémantiques.
  references: |
    Manning et Schütze | Foundations of Statistical Natural Language Processing | 1999
  related: [analyse en dépendances, analyse en constituants, analyse syntaxique de surface, arbre syntaxique]
- headword: analyse en dépendances
  english: dependency parsing
  domain: language
  minLevel: 6
  category: text-task
  texts: |
    Travail qui trace des flèches entre les mots d'une phrase, pour montrer lequel complète lequel.
    Étude automatique d'une phrase qui rattache directement chaque mot à un autre, en nommant leur lien : sujet, objet, complément.
    Tâche qui attribue à chaque mot un gouverneur et une fonction grammaticale, de façon à former un arbre orienté dont les nœuds sont les mots, sans syntagmes intermédiaires.
    Avec des scores par arc, l'algorithme d'Eisner trouve le meilleur arbre projectif en O(n³), et celui de Chu-Liu-Edmonds autorise les croisements en O(n²). Les systèmes à transitions opèrent en temps linéaire. On évalue par la part de mots bien rattachés, avec ou sans la fonction : LAS et UAS.
  formalism: |
    T* = argmax ∑ s(g, d), somme sur les arcs de T
    g : gouverneur ; d : dépendant
  references: |
    Tesnière | Éléments de syntaxe structurale | 1959
    Kübler et al. | Dependency Parsing | 2009
  related: [analyse syntaxique, analyse en constituants, Universal Dependencies]
- headword: analyse en constituants
  english: constituency parsing
  domain: language
  aliases: [analyse syntagmatique]
  minLevel: 6
  category: text-task
  texts: |
    Travail qui range les mots d'une phrase en groupes emboîtés, comme des poupées russes.
    Découpage automatique d'une phrase en groupes nominaux, verbaux ou prépositionnels, eux-mêmes formés de groupes plus petits.
    Tâche qui décompose récursivement une phrase en syntagmes étiquetés. Le résultat est un arbre dont les feuilles sont les mots et les nœuds internes des catégories grammaticales.
    Les modèles neuronaux notent chaque segment, puis décodent en O(n³) par une variante de CYK, sans grammaire explicite. PARSEVAL mesure précision et rappel des segments étiquetés. Les groupes discontinus demandent des traces ou un formalisme plus riche ; des règles de têtes convertissent le résultat en dépendances.
  formalism: |
    [P [GN le chat] [GV suit [GN la souris]]]
  references: |
    Kitaev et Klein | Constituency Parsing with a Self-Attentive Encoder | 2018
  related: [analyse syntaxique, analyse en dépendances, analyse syntaxique de surface, arbre syntaxique]
- headword: analyse syntaxique de surface
  english: shallow parsing
  domain: language
  aliases: [analyse syntaxique partielle]
  minLevel: 6
  category: text-task
  texts: |
    Découpage rapide d'une phrase en petits groupes mis bout à bout, comme des wagons : « le chat », « dort ».
    Repérage des groupes de mots simples d'une phrase, sans chercher comment ils s'emboîtent ni quelle est leur fonction.
    Segmentation d'une phrase en syntagmes non récursifs et disjoints, sans construire d'arbre complet. Elle se traite par automates finis ou par étiquetage de séquences.
    En laissant irrésolus les rattachements prépositionnels et la coordination, elle obtient un temps linéaire et résiste aux énoncés mal formés. Elle suffit souvent à extraire des termes candidats. Son nom anglais chunking désigne aussi, sans rapport, le découpage de documents pour la recherche.
  references: |
    Abney | Parsing by Chunks | 1991
  related: [analyse syntaxique, analyse en constituants, format BIO]
- headword: arbre syntaxique
  english: parse tree
  domain: language
  aliases: [arbre de dérivation, arbre d'analyse]
  minLevel: 4
  texts: |
    Dessin à branches qui montre comment les mots s'assemblent pour former une phrase.
    Schéma ramifié qui part d'une phrase entière, la divise en groupes grammaticaux et aboutit à chacun de ses mots.
    Structure hiérarchique ordonnée qui représente la dérivation d'une phrase : la racine porte l'axiome, les nœuds internes des non-terminaux, les feuilles les mots. Une phrase structurellement ambiguë en admet plusieurs.
    Pour une grammaire hors contexte, il correspond à une unique dérivation gauche et abstrait l'ordre d'application des règles. Une forêt partagée en représente un nombre exponentiel en espace polynomial. L'arbre de syntaxe abstraite des compilateurs en retire les détails de notation, comme les parenthèses.
  related: [analyse en constituants, analyse syntaxique, grammaire hors contexte, corpus arboré]
- headword: grammaire formelle
  english: formal grammar
  domain: language
  minLevel: 5
  texts: |
    Toute liste de règles très précises qui permet de fabriquer les phrases permises, et aucune autre.
    Description mathématique d'un langage par des règles de remplacement, de forme quelconque, que l'on applique à partir d'un symbole de départ.
    Système fini composé de terminaux, de non-terminaux, d'un axiome et de règles de réécriture. Le langage engendré est l'ensemble des chaînes de terminaux dérivables de l'axiome.
    Sans restriction sur les règles, elle a la puissance d'une machine de Turing et l'appartenance est indécidable. Deux grammaires sont faiblement équivalentes si elles engendrent les mêmes chaînes, fortement si elles leur donnent aussi les mêmes structures, ce qui importe pour l'interprétation.
  formalism: |
    G = (N, Σ, R, S)
    L(G) = {w ∈ Σ* : S ⇒* w}
    N, Σ : non-terminaux et terminaux
    R : règles ; S : axiome
  references: |
    Chomsky | Three Models for the Description of Language | 1956
  related: [grammaire hors contexte, hiérarchie de Chomsky, grammaire d'arbres adjoints, grammaire hors contexte probabiliste]
- headword: grammaire hors contexte
  english: context-free grammar
  domain: language
  acronym: CFG
  aliases: [grammaire algébrique, grammaire non contextuelle]
  minLevel: 5
  texts: |
    Jeu de règles comme « phrase donne sujet puis verbe », où l'on remplace une case sans regarder ses voisines.
    Ensemble de règles dont chacune remplace un seul symbole, quel que soit son entourage, ce qui permet de décrire des structures emboîtées.
    Système de réécriture dont chaque règle a pour membre gauche un unique non-terminal. Il engendre exactement les langages reconnus par les automates à pile non déterministes.
    Elle décrit aⁿbⁿ, mais ni aⁿbⁿcⁿ ni les dépendances croisées non bornées. L'appartenance se décide en temps cubique, alors que l'ambiguïté et l'équivalence sont indécidables. La classe est close par union et par intersection avec un langage rationnel, mais pas par intersection générale ni par complément.
  formalism: |
    A → α, avec A ∈ N et α ∈ (N ∪ Σ)*
    exemple : S → aSb | ε engendre aⁿbⁿ
  references: |
    Hopcroft et Ullman | Introduction to Automata Theory, Languages, and Computation | 1979
  related: [grammaire formelle, grammaire hors contexte probabiliste, hiérarchie de Chomsky, algorithme CYK]
- headword: grammaire hors contexte probabiliste
  english: probabilistic context-free grammar
  domain: language
  acronym: PCFG
  aliases: [grammaire hors contexte stochastique]
  minLevel: 6
  texts: |
    Jeu de règles pour construire des phrases, où chaque règle a plus ou moins de chances d'être choisie.
    Ensemble de règles de construction des phrases, chacune munie d'une fréquence, qui permet de préférer la lecture la plus vraisemblable d'une phrase ambiguë.
    Modèle génératif qui munit chaque non-terminal d'une distribution sur ses règles de réécriture. Le poids d'un arbre est le produit de ceux des règles employées.
    On l'estime par fréquences relatives sur un corpus arboré, ou par l'algorithme intérieur-extérieur sans arbres. Ses hypothèses d'indépendance ignorent le lexique et la position des groupes, d'où la lexicalisation et le raffinement des catégories. Des paramètres arbitraires peuvent perdre de la masse dans des dérivations infinies.
  formalism: |
    P(arbre) = ∏ P(A → α), sur les règles employées
    pour tout A : ∑ P(A → α) = 1
  references: |
    Manning et Schütze | Foundations of Statistical Natural Language Processing | 1999
  related: [grammaire hors contexte, algorithme CYK, corpus arboré]
- headword: grammaire d'arbres adjoints
  english: tree-adjoining grammar
  domain: language
  acronym: TAG
  minLevel: 7
  texts: |
    Jeu de construction de phrases où l'on greffe de petites branches toutes faites au milieu d'autres branches.
    Façon de décrire une langue par des morceaux de structure déjà formés, que l'on accroche au bout ou que l'on insère au milieu d'autres morceaux.
    Formalisme dû à Aravind Joshi, qui combine des structures élémentaires, initiales ou auxiliaires, par substitution à une feuille ou par insertion en un nœud interne. Il est faiblement contextuel.
    Il engendre aⁿbⁿcⁿdⁿ et le langage des copies, donc des dépendances croisées, et s'analyse en O(n⁶). Son domaine de localité étendu réunit un prédicat et ses arguments dans un même arbre. Il est faiblement équivalent aux grammaires indexées linéaires et à une version des grammaires catégorielles combinatoires.
  references: |
    Joshi et al. | Tree Adjunct Grammars | 1975
  related: [grammaire formelle, grammaire hors contexte, hiérarchie de Chomsky]
- headword: hiérarchie de Chomsky
  english: Chomsky hierarchy
  domain: language
  aliases: [hiérarchie de Chomsky-Schützenberger]
  minLevel: 5
  texts: |
    Classement des langages en quatre familles emboîtées, des plus simples aux plus durs à reconnaître pour une machine.
    Échelle à quatre niveaux qui range les grammaires selon la liberté de leurs règles et la mémoire nécessaire pour reconnaître leurs phrases.
    Classification des langages formels en quatre classes strictement incluses : rationnels, hors contexte, contextuels et récursivement énumérables. Leur correspondent automates finis, à pile, linéairement bornés et machines de Turing.
    L'appartenance y est respectivement linéaire, au plus cubique, PSPACE-complète et indécidable. Les langues naturelles sont souvent situées un peu au-dessus du type 2. Les transformeurs s'y rangent mal : ils généralisent sur certains langages de comptage et échouent sur des langages rationnels comme la parité.
  formalism: |
    type 3 ⊂ type 2 ⊂ type 1 ⊂ type 0
    3 : A → aB ou A → a ; 2 : A → γ
    1 : αAβ → αγβ, γ non vide ; 0 : α → β
  references: |
    Chomsky | On Certain Formal Properties of Grammars | 1959
  related: [grammaire formelle, grammaire hors contexte, automate fini, machine de Turing]
- headword: algorithme CYK
  english: CYK algorithm
  domain: language
  aliases: [algorithme CKY, algorithme de Cocke-Younger-Kasami]
  minLevel: 6
  texts: |
    Méthode qui vérifie une phrase en remplissant une pyramide : d'abord les mots, puis des groupes toujours plus grands.
    Méthode qui teste si une phrase respecte une grammaire, en combinant deux à deux ses morceaux déjà reconnus, des plus courts aux plus longs.
    Analyseur ascendant par programmation dynamique, pour une grammaire en forme normale de Chomsky. Il calcule, pour chaque segment de la phrase, les non-terminaux qui peuvent l'engendrer.
    Il prend un temps O(n³|G|) et un espace quadratique en n, même pour une grammaire non ambiguë. Changer de demi-anneau donne le meilleur arbre, le nombre d'analyses ou la probabilité de la phrase. Valiant a ramené la reconnaissance au produit de matrices booléennes.
  formalism: |
    A ∈ T[i, j] s'il existe A → B C et k tels que
    B ∈ T[i, k] et C ∈ T[k, j]
    phrase acceptée si S ∈ T[0, n]
  references: |
    Hopcroft et Ullman | Introduction to Automata Theory, Languages, and Computation | 1979
  related: [algorithme d'Earley, grammaire hors contexte, analyse en constituants]
- headword: algorithme d'Earley
  english: Earley parser
  domain: language
  minLevel: 6
  texts: |
    Méthode qui lit une phrase de gauche à droite en notant toutes les règles commencées et pas encore finies.
    Méthode d'analyse grammaticale qui avance mot par mot, en tenant à jour les constructions en cours et ce que chacune attend ensuite.
    Analyseur tabulaire pour toute grammaire hors contexte, sans mise en forme normale. Il fait progresser des règles pointées par trois opérations : prédiction, lecture et complétion.
    Son temps est cubique au pire et quadratique pour une grammaire non ambiguë ; l'optimisation de Leo le rend linéaire sur les grammaires LR(k). Il accepte la récursivité gauche, mais les règles vides demandent des précautions. Connaissant les continuations valides d'un préfixe, il se prête au décodage contraint.
  formalism: |
    item (A → α • β, i, j) :
    α est reconnu de la position i à j, β attendu
  references: |
    Earley | An Efficient Context-Free Parsing Algorithm | 1970
  related: [algorithme CYK, grammaire hors contexte, analyse syntaxique]
- headword: corpus arboré
  english: treebank
  domain: language
  aliases: [banque d'arbres]
  minLevel: 6
  texts: |
    Toute collection de phrases dont la construction a été dessinée, comme un cahier d'exercices de grammaire corrigés.
    Type de recueil de textes où chaque phrase est accompagnée de sa structure grammaticale, en général vérifiée par des linguistes.
    Type de ressource dont les phrases sont annotées syntaxiquement, en constituants ou en dépendances, selon un guide. Il sert à entraîner et à évaluer les analyseurs, et à étudier les constructions.
    L'annotation corrige le plus souvent la sortie d'un analyseur, dont elle peut hériter les biais. Le schéma traduit des choix théoriques qui rendent les scores peu comparables entre ressources. Pour le français, on dispose notamment du French Treebank, tiré du journal Le Monde, et de Sequoia.
  references: |
    Abeillé et al. | Building a Treebank for French | 2003
  related: [Penn Treebank, Universal Dependencies, arbre syntaxique, corpus]
- headword: Universal Dependencies
  english: Universal Dependencies
  domain: language
  acronym: UD
  minLevel: 6
  category: dataset
  texts: |
    Projet mondial qui décrit la grammaire de plus de cent langues avec les mêmes flèches et les mêmes étiquettes.
    Projet international qui annote des phrases de plus de cent langues selon des conventions grammaticales communes, afin de pouvoir les comparer.
    Schéma d'annotation multilingue et collection de corpus arborés qui partagent 17 parties du discours, des traits morphologiques et un inventaire de relations syntaxiques entre mots.
    Les mots lexicaux y sont les têtes, prépositions et auxiliaires leur étant rattachés, ce qui rapproche langues à cas et langues à adpositions ; le schéma SUD fait le choix inverse. L'unité est le mot syntaxique : « au » se décompose en « à le ». Tailles et genres sont très inégaux.
  references: |
    de Marneffe et al. | Universal Dependencies | 2021
  related: [corpus arboré, analyse en dépendances, Penn Treebank]
- headword: Penn Treebank
  english: Penn Treebank
  domain: language
  acronym: PTB
  minLevel: 6
  category: dataset
  texts: |
    Collection d'articles d'un journal américain, dont chaque phrase a été décortiquée par des spécialistes de la grammaire.
    Recueil de textes anglais analysés grammaticalement dans une université de Philadelphie au début des années 1990, connu surtout pour ses articles de presse économique.
    Corpus d'anglais américain annoté en parties du discours et en constituants, dont environ un million de mots du Wall Street Journal. Il a fondé l'évaluation des analyseurs statistiques.
    L'usage est d'entraîner sur les sections 2 à 21 et de tester sur la 23, dont la réutilisation prolongée expose au surajustement collectif. Traces et étiquettes fonctionnelles sont souvent retirées. Une version réduite à 10 000 mots de vocabulaire a servi de banc d'essai aux modèles de langage.
  references: |
    Marcus et al. | Building a Large Annotated Corpus of English: The Penn Treebank | 1993
  related: [corpus arboré, analyse en constituants, Universal Dependencies]
- headword: WordNet
  english: WordNet
  domain: language
  minLevel: 5
  texts: |
    Dictionnaire anglais en forme de toile, qui sait qu'un caniche est un chien et qu'un chien est un animal.
    Base de mots anglais créée à Princeton, qui regroupe les synonymes et relie leurs sens, du plus précis au plus général.
    Base lexicale organisée en ensembles de synonymes, les synsets, reliés notamment par l'hyperonymie et la méronymie. Elle couvre les noms, verbes, adjectifs et adverbes de l'anglais.
    Ses sens très fins limitent l'accord entre annotateurs, et la densité inégale de sa taxonomie fausse les similarités par longueur de chemin. Elle omet la plupart des liens thématiques, comme entre raquette et filet. Ses synsets nominaux ont fourni les catégories d'ImageNet.
  references: |
    Miller | WordNet: A Lexical Database for English | 1995
  related: [FrameNet, désambiguïsation lexicale, réseau sémantique]
- headword: FrameNet
  english: FrameNet
  domain: language
  minLevel: 7
  texts: |
    Dictionnaire qui range les mots par petites scènes : « acheter » demande un client, un vendeur et de l'argent.
    Base de mots anglais créée à Berkeley, qui rattache chaque sens à une situation type et à la liste de ses participants.
    Ressource lexicale fondée sur la sémantique des cadres de Charles Fillmore. Chaque cadre décrit une situation, ses rôles propres et les mots qui l'évoquent, avec des phrases annotées.
    Ses rôles sont partagés par tous les prédicats d'un cadre, alors que PropBank les numérote verbe par verbe ; des relations d'héritage et de perspective relient les cadres. La couverture reste partielle, et les exemples, choisis à des fins lexicographiques, ne reflètent pas les fréquences d'usage.
  references: |
    Baker et al. | The Berkeley FrameNet Project | 1998
  related: [étiquetage en rôles sémantiques, WordNet, cadre de Minsky]
