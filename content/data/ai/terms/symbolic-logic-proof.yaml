- headword: logique propositionnelle
  english: propositional logic
  domain: symbolic
  aliases: [calcul des propositions, calcul propositionnel]
  minLevel: 4
  texts: |
    Calcul sur des phrases vraies ou fausses, reliées par des mots comme « et », « ou », « non ».
    Système de raisonnement qui combine des affirmations vraies ou fausses par « et », « ou », « non » et « si… alors », sans examiner de quoi elles parlent.
    Système formel dont les formules assemblent des variables booléennes par des connecteurs, sans quantificateurs ni individus. La valeur d'une formule ne dépend que de la valuation de ses variables, ce qui permet de tout décider par énumération.
    La satisfiabilité y est NP-complète et la validité coNP-complète, mais les clauses de Horn et les clauses binaires forment des fragments polynomiaux. Par compacité, un ensemble de formules est satisfiable dès que ses parties finies le sont. Une règle générale doit y être répétée pour chaque objet.
  formalism: |
    φ ::= p | ¬φ | φ ∧ φ | φ ∨ φ | φ → φ
    p : variable vraie ou fausse
  related: [algèbre de Boole, logique du premier ordre, connecteur logique, table de vérité]
- headword: algèbre de Boole
  english: Boolean algebra
  domain: symbolic
  aliases: [algèbre booléenne]
  minLevel: 4
  texts: |
    Façon de calculer avec seulement 0 et 1, comme des interrupteurs éteints ou allumés.
    Ensemble de règles de calcul sur les valeurs 0 et 1, avec les opérations ET, OU et NON, qui sert à concevoir les circuits des ordinateurs.
    Structure munie de deux opérations distributives l'une sur l'autre et d'un complément, qui forme un treillis borné. Les valeurs de vérité et les parties d'un ensemble en sont les exemples usuels.
    D'après le théorème de Stone, toute structure de ce type est isomorphe à une algèbre d'ensembles ; finie, elle compte 2ⁿ éléments. Une identité y vaut partout dès qu'elle vaut sur {0, 1}. Shannon l'a appliquée à l'analyse et à la simplification des circuits à relais.
  formalism: |
    a ∨ ¬a = 1 ; a ∧ ¬a = 0
    a ∧ (b ∨ c) = (a ∧ b) ∨ (a ∧ c)
    ¬(a ∧ b) = ¬a ∨ ¬b
  references: |
    Boole | An Investigation of the Laws of Thought | 1854
  related: [logique propositionnelle, connecteur logique, table de vérité]
- headword: table de vérité
  english: truth table
  domain: symbolic
  minLevel: 4
  texts: |
    Tableau qui dit, pour chaque cas possible, si une phrase est vraie ou fausse.
    Tableau qui énumère toutes les combinaisons de vrai et de faux des entrées d'une expression logique, et donne le résultat pour chacune.
    Représentation en extension d'une fonction booléenne, avec une ligne par valuation des variables. Elle permet de vérifier mécaniquement qu'une formule est valide ou satisfiable, ou que deux formules sont équivalentes.
    Canonique à ordre des variables fixé, elle a toujours une taille exponentielle, même pour une fonction triviale. Ses lignes vraies fournissent une forme disjonctive, ses lignes fausses une forme conjonctive. Les diagrammes de décision la compressent en partageant les sous-fonctions identiques.
  formalism: |
    n variables : 2ⁿ lignes
    et 2^(2ⁿ) fonctions booléennes distinctes
  related: [logique propositionnelle, connecteur logique, tautologie, diagramme de décision binaire]
- headword: connecteur logique
  english: logical connective
  domain: symbolic
  aliases: [opérateur logique]
  minLevel: 4
  texts: |
    Petit mot comme « et », « ou », « non », qui fabrique une phrase vraie ou fausse à partir d'autres.
    Symbole, tel que « et », « ou » ou « implique », qui assemble des affirmations en une nouvelle affirmation dont la vérité dépend des premières.
    Opérateur qui construit une formule à partir de sous-formules. En logique classique, il s'interprète par une fonction de vérité : l'implication, par exemple, n'est fausse que si son antécédent est vrai et son conséquent faux.
    Un jeu d'opérateurs est fonctionnellement complet s'il exprime toute fonction booléenne : NON-ET suffit à lui seul, tout comme NON-OU. En logique intuitionniste, les opérateurs usuels ne sont plus interdéfinissables, et leur sens est donné par leurs règles d'introduction et d'élimination.
  formalism: |
    ¬ non ; ∧ et ; ∨ ou ; → implique ; ↔ équivaut
    p → q ≡ ¬p ∨ q
  related: [logique propositionnelle, table de vérité, quantificateur]
- headword: prédicat
  english: predicate
  domain: symbolic
  minLevel: 5
  texts: |
    Phrase à trou, comme « … est rouge », qui devient vraie ou fausse quand on la complète.
    Propriété ou relation, comme « être pair » ou « être la mère de », qui est vraie ou fausse selon les objets auxquels on l'applique.
    Symbole de relation doté d'une arité, qui forme une formule atomique lorsqu'on l'applique à des termes. Il s'interprète comme un ensemble de n-uplets du domaine, tandis qu'un symbole de fonction renvoie un individu.
    La sémantique classique est extensionnelle : seuls comptent les n-uplets qui le satisfont. Quantifier sur les relations fait passer au second ordre. Avec des symboles unaires seulement, la validité est décidable ; un seul symbole binaire suffit à la rendre indécidable.
  formalism: |
    I(P) ⊆ Dⁿ
    I : interprétation ; D : domaine ; n : arité
  related: [logique du premier ordre, quantificateur, littéral]
- headword: quantificateur
  english: quantifier
  domain: symbolic
  minLevel: 4
  texts: |
    Signe mathématique qui veut dire « pour tous » ou « il y en a au moins un ».
    Symbole qui précise si une propriété est vraie pour tous les objets considérés, ou seulement pour au moins l'un d'entre eux.
    Opérateur qui lie une variable dans une formule, de manière universelle (∀) ou existentielle (∃). L'ordre compte : dans ∀x ∃y, le choix de y peut dépendre de x, contrairement à ∃y ∀x.
    En logique classique, toute formule admet une forme prénexe, et le nombre d'alternances définit les hiérarchies arithmétique et polynomiale. Certaines théories, comme celle des corps réels clos, permettent leur élimination effective, d'où une procédure de décision. « La plupart » n'est pas définissable au premier ordre.
  formalism: |
    ¬∀x P(x) ≡ ∃x ¬P(x)
    ¬∃x P(x) ≡ ∀x ¬P(x)
  related: [logique du premier ordre, prédicat, skolémisation, connecteur logique]
- headword: axiome
  english: axiom
  domain: symbolic
  minLevel: 4
  texts: |
    Affirmation qu'on accepte sans preuve, pour pouvoir commencer à raisonner.
    Énoncé admis sans démonstration, qui sert de point de départ pour prouver les autres résultats d'une théorie.
    Formule posée comme prémisse d'un système formel, dont les théorèmes se dérivent par les règles d'inférence. On distingue les formules purement logiques de celles qui décrivent un domaine particulier, comme l'arithmétique.
    Son indépendance s'établit en exhibant un modèle du reste de la théorie où il est faux. Un schéma en engendre une infinité, comme la récurrence de Peano ; on demande que leur ensemble soit décidable, afin que les preuves se vérifient mécaniquement.
  related: [règle d'inférence, déduction, tautologie]
- headword: littéral
  english: literal
  domain: symbolic
  minLevel: 5
  texts: |
    Toute petite affirmation ou son contraire, comme « il pleut » ou « il ne pleut pas ».
    Brique de base d'une formule logique, faite d'une seule affirmation élémentaire, prise telle quelle ou précédée d'une négation.
    Formule atomique ou négation d'une formule atomique, dite respectivement positive ou négative. Deux occurrences de signes opposés du même atome sont complémentaires : c'est sur une telle paire qu'opère la résolution.
    Il est pur si son complémentaire n'apparaît dans aucune clause : le rendre vrai préserve la satisfiabilité, mais pas le nombre de modèles. Ceux qui sont vrais dans tous les modèles forment l'ossature de la formule. En programmation logique, on sépare négation forte et négation par défaut.
  formalism: |
    ℓ ::= p | ¬p
    p : formule atomique
  related: [clause, prédicat, forme normale conjonctive]
- headword: clause
  english: clause
  domain: symbolic
  minLevel: 5
  texts: |
    Liste de possibilités dont une au moins doit être vraie : « il pleut ou il neige ».
    Formule qui relie par des « ou » des affirmations simples ou leurs négations, et qui est vraie dès que l'une d'elles l'est.
    Disjonction finie de littéraux, dont les variables sont implicitement quantifiées universellement au premier ordre. Elle est dite unitaire si elle n'en contient qu'un ; vide, elle est toujours fausse et signale une contradiction.
    Avec k variables propositionnelles distinctes, elle exclut une fraction 2⁻ᵏ des valuations. Elle en subsume une autre si l'une de ses instances y est incluse, ce qui autorise à supprimer la seconde ; celles qui contiennent deux littéraux complémentaires sont des tautologies, également éliminables.
  formalism: |
    C = ℓ₁ ∨ ℓ₂ ∨ … ∨ ℓₖ
    ℓᵢ : littéraux
  related: [littéral, clause de Horn, forme normale conjonctive, forme normale disjonctive]
- headword: clause de Horn
  english: Horn clause
  domain: symbolic
  minLevel: 5
  texts: |
    Règle logique sans hésitation : plusieurs conditions réunies mènent à une seule conclusion, jamais à « ceci ou cela ».
    Formule du type « si A et B, alors C », avec au plus une conclusion, forme simple qui facilite le raisonnement des machines.
    Disjonction comportant au plus un littéral positif. Avec exactement un, elle est dite définie et exprime un fait ou une règle ; sans aucun, elle exprime un but ou une contrainte d'intégrité.
    Ses modèles de Herbrand sont stables par intersection, d'où un plus petit modèle pour tout programme défini. La satisfiabilité propositionnelle se décide en temps linéaire et est P-complète ; au premier ordre avec symboles de fonction, le fragment est Turing-complet, donc indécidable.
  formalism: |
    ¬p₁ ∨ … ∨ ¬pₙ ∨ q
    ≡ (p₁ ∧ … ∧ pₙ) → q
  references: |
    Horn | On Sentences Which Are True of Direct Unions of Algebras | 1951
  related: [clause, programmation logique, Prolog, règle de production]
- headword: forme normale conjonctive
  english: conjunctive normal form
  domain: symbolic
  acronym: CNF
  aliases: [FNC]
  minLevel: 5
  texts: |
    Liste d'exigences à respecter toutes, chacune laissant un choix : soupe ou salade, et fruit ou gâteau.
    Écriture d'une formule logique en groupes reliés par « et », chaque groupe ne contenant que des affirmations simples, niées ou non, reliées par « ou ».
    Conjonction de clauses, c'est-à-dire de disjonctions de littéraux. Toute formule propositionnelle s'y ramène par les lois de De Morgan et la distributivité ; c'est le format d'entrée habituel des solveurs SAT.
    La conversion à équivalence près peut être exponentielle ; la transformation de Tseitin donne une formule équisatisfiable de taille linéaire en nommant les sous-formules. La validité s'y teste en temps polynomial, tandis que la satisfiabilité est NP-complète dès trois littéraux par clause.
  formalism: |
    φ = ⋀ᵢ ⋁ⱼ ℓᵢⱼ
    exemple : (a ∨ ¬b) ∧ (b ∨ c)
  related: [forme normale disjonctive, clause, problème SAT]
- headword: forme normale disjonctive
  english: disjunctive normal form
  domain: symbolic
  acronym: DNF
  aliases: [FND]
  minLevel: 5
  texts: |
    Liste de menus complets dont un seul suffit : soupe et fruit, ou bien salade et gâteau.
    Écriture d'une formule logique en scénarios reliés par « ou », chaque scénario étant une liste de conditions simples à remplir toutes ensemble.
    Disjonction de conjonctions de littéraux, dont chaque terme décrit une condition suffisante pour que la formule soit vraie. On peut l'obtenir en relevant les lignes vraies de la table de vérité.
    La satisfiabilité s'y décide en temps linéaire, mais la validité est coNP-complète, et la parité de n variables exige 2ⁿ⁻¹ termes. Compter ses modèles est #P-complet, tout en admettant un schéma d'approximation randomisé entièrement polynomial, dû à Karp et Luby.
  formalism: |
    φ = ⋁ᵢ ⋀ⱼ ℓᵢⱼ
    exemple : (a ∧ ¬b) ∨ (b ∧ c)
  related: [forme normale conjonctive, littéral, table de vérité]
- headword: tautologie
  english: tautology
  domain: symbolic
  minLevel: 4
  texts: |
    Phrase vraie quoi qu'il arrive, comme « il pleut ou il ne pleut pas ».
    Formule logique qui reste vraie dans tous les cas, que les affirmations qui la composent soient vraies ou fausses.
    Formule propositionnelle satisfaite par toute valuation de ses variables. De façon équivalente, sa négation est insatisfiable, ce qui permet de la démontrer par réfutation au lieu de parcourir sa table de vérité.
    Reconnaître ces formules est un problème coNP-complet. Cook et Reckhow ont montré qu'un système de preuve donnant à chacune une démonstration de taille polynomiale existe si et seulement si NP = coNP. Leur ensemble est stable par substitution uniforme.
  formalism: |
    ⊨ φ ⇔ v(φ) = 1 pour toute valuation v
    exemple : p ∨ ¬p
  related: [table de vérité, conséquence logique, logique propositionnelle]
- headword: conséquence logique
  english: logical entailment
  domain: symbolic
  aliases: [conséquence sémantique]
  minLevel: 5
  texts: |
    Ce qui est forcément vrai dès que certaines autres phrases le sont.
    Lien entre des hypothèses et une conclusion lorsqu'il n'existe aucune situation où les hypothèses seraient vraies et la conclusion fausse.
    Relation entre un ensemble de formules et une formule vraie dans tous les modèles de cet ensemble. Définie par les interprétations, elle se distingue de la dérivabilité, définie par les règles d'un calcul.
    Dans le cadre classique, elle est réflexive, monotone et transitive, et se ramène à un test d'insatisfiabilité. Au premier ordre, la compacité assure qu'un nombre fini de prémisses suffit toujours. Des prémisses contradictoires entraînent tout, ce que refusent les logiques paraconsistantes.
  formalism: |
    Γ ⊨ φ ⇔ Modèles(Γ) ⊆ Modèles(φ)
    ⇔ Γ ∪ {¬φ} est insatisfiable
  related: [déduction, correction d'un système logique, complétude, tautologie]
- headword: règle d'inférence
  english: inference rule
  domain: symbolic
  minLevel: 5
  texts: |
    Coup autorisé dans le jeu du raisonnement, pour passer de phrases déjà admises à une nouvelle.
    Schéma indiquant quelle conclusion on a le droit d'écrire à partir d'affirmations déjà établies, en ne regardant que leur forme.
    Schéma syntaxique qui associe une conclusion à des prémisses et constitue un pas élémentaire de preuve. Il est correct s'il préserve la vérité ou, selon le système, la validité.
    Elle est dérivable si elle s'obtient en composant celles du système, admissible si son ajout ne crée aucun théorème ; l'admissibilité peut se perdre quand on étend le calcul. Les systèmes à la Hilbert en ont peu, au prix de nombreux axiomes.
  formalism: |
    φ₁, …, φₙ ⊢ ψ
    φᵢ : prémisses ; ψ : conclusion
  related: [modus ponens, modus tollens, principe de résolution, axiome]
- headword: modus ponens
  english: modus ponens
  domain: symbolic
  aliases: [règle de détachement]
  minLevel: 4
  texts: |
    Raisonnement du type : s'il pleut, le sol est mouillé ; il pleut ; donc le sol est mouillé.
    Règle de raisonnement qui, sachant que A entraîne B et que A est vrai, permet de conclure que B est vrai.
    Règle qui déduit le conséquent d'une implication à partir de celle-ci et de son antécédent. Remonter du conséquent à l'antécédent est au contraire un sophisme, l'affirmation du conséquent.
    Avec des schémas d'axiomes adaptés, il suffit comme unique règle du calcul propositionnel. Sa version généralisée par unification est complète pour les conséquences atomiques des clauses définies. Par la correspondance de Curry-Howard, il équivaut à l'application d'une fonction à son argument.
  formalism: |
    p → q, p ⊢ q
  related: [modus tollens, règle d'inférence, syllogisme, déduction]
- headword: modus tollens
  english: modus tollens
  domain: symbolic
  minLevel: 5
  texts: |
    Raisonnement du type : s'il pleut, le sol est mouillé ; il est sec ; donc il ne pleut pas.
    Règle de raisonnement qui, sachant que A entraîne B et que B est faux, permet de conclure que A est faux.
    Règle qui déduit la négation de l'antécédent d'une implication à partir de la négation de son conséquent. Elle ne doit pas être confondue avec le sophisme qui nie l'antécédent pour nier le conséquent.
    Il reste valide en logique intuitionniste, contrairement au passage de ¬q → ¬p à p → q. Il schématise la réfutation d'une théorie par l'expérience, mais ne réfute que la conjonction des hypothèses, sans désigner la fautive. Les règles à exceptions ne le vérifient pas toujours.
  formalism: |
    p → q, ¬q ⊢ ¬p
  related: [modus ponens, règle d'inférence, déduction, syllogisme]
- headword: principe de résolution
  english: resolution
  domain: symbolic
  aliases: [règle de résolution]
  minLevel: 5
  texts: |
    Façon de prouver en fusionnant deux phrases dont un morceau s'oppose, jusqu'à tomber sur une contradiction.
    Méthode de preuve qui, de « A ou B » et de « non A ou C », tire « B ou C », et recommence jusqu'à obtenir une contradiction.
    Règle qui combine deux clauses contenant des littéraux complémentaires, après unification, en une clause privée de ceux-ci. On prouve un énoncé en ajoutant sa négation aux hypothèses, puis en dérivant la clause vide.
    Avec la factorisation, le calcul est complet pour la réfutation au premier ordre, mais peut diverger sur un ensemble satisfiable. Haken a montré que le principe des tiroirs y exige des preuves exponentielles. Ordres, subsomption et ensemble de support restreignent la recherche.
  formalism: |
    (A ∨ p), (B ∨ ¬q) ⊢ (A ∨ B)σ
    σ : unificateur le plus général de p et q
  references: |
    Robinson | A Machine-Oriented Logic Based on the Resolution Principle | 1965
  related: [règle d'inférence, unification, clause, méthode des tableaux]
- headword: unification
  english: unification
  domain: symbolic
  minLevel: 5
  texts: |
    Art de remplir les trous de deux phrases pour qu'elles deviennent exactement pareilles.
    Opération qui cherche par quoi remplacer les variables de deux expressions pour les rendre identiques, comme « aime(X, Léa) » et « aime(Tom, Y) ».
    Calcul d'une substitution qui rend deux termes syntaxiquement égaux. Au premier ordre, s'il en existe une, il en existe une plus générale, unique au renommage près, dont toutes les autres sont des instances.
    Le test d'occurrence interdit de lier x à un terme composé contenant x ; Prolog l'omet par défaut, au détriment de la correction. Exponentiel sur des arbres, le calcul devient linéaire avec partage des sous-termes. À l'ordre supérieur, le problème est indécidable.
  formalism: |
    trouver σ tel que sσ = tσ
    f(x, b) et f(a, y) : σ = {x ↦ a, y ↦ b}
  references: |
    Martelli et Montanari | An Efficient Unification Algorithm | 1982
  related: [principe de résolution, Prolog, logique du premier ordre]
- headword: skolémisation
  english: Skolemization
  domain: symbolic
  minLevel: 6
  texts: |
    Astuce de logique qui donne un nom à une chose dont on sait seulement qu'elle existe.
    Transformation qui supprime les « il existe » d'une formule en nommant l'objet concerné : « chacun a une mère » fait apparaître « la mère de x ».
    Élimination des quantificateurs existentiels d'une formule prénexe par introduction de nouveaux symboles de fonction. Chacun prend pour arguments les variables universelles qui précèdent, et se réduit à une constante s'il n'y en a pas.
    Elle préserve la satisfiabilité, non l'équivalence : le résultat implique la formule initiale, dont tout modèle peut être enrichi en un modèle du résultat. Réduire d'abord la portée des quantificateurs diminue l'arité des symboles créés. Sa duale, l'herbrandisation, préserve la validité.
  formalism: |
    ∀x ∃y P(x, y) devient ∀x P(x, f(x))
    f : nouveau symbole de fonction
  related: [quantificateur, principe de résolution, univers de Herbrand]
- headword: univers de Herbrand
  english: Herbrand universe
  domain: symbolic
  minLevel: 6
  texts: |
    Collection de tous les noms fabricables avec quelques mots : Léa, le père de Léa, le père du père…
    Ensemble de tous les objets que l'on peut nommer en combinant les constantes et les fonctions d'un langage logique, sans utiliser de variable.
    Ensemble des termes clos d'une signature du premier ordre, à laquelle on ajoute une constante si elle n'en a pas. Il sert de domaine à des interprétations où chaque terme se désigne lui-même.
    Un ensemble de clauses sans égalité est satisfiable si et seulement s'il a un modèle sur ce domaine ; sinon, un nombre fini d'instances closes est déjà contradictoire, d'où une procédure de semi-décision. Le domaine est infini dès qu'existe une fonction d'arité non nulle.
  formalism: |
    H = {a, f(a), f(f(a)), …}
    pour une constante a et une fonction unaire f
  related: [logique du premier ordre, skolémisation, programmation logique]
- headword: correction d'un système logique
  english: soundness
  domain: symbolic
  minLevel: 5
  texts: |
    Garantie qu'une méthode de preuve ne fait jamais conclure du faux à partir du vrai.
    Propriété d'une méthode de démonstration dont tous les résultats découlent réellement des hypothèses, même si elle ne les trouve pas tous.
    Propriété d'un calcul dans lequel toute formule dérivable est une conséquence sémantique des prémisses. Elle se démontre par récurrence sur les preuves, en vérifiant chaque axiome et chaque règle ; sa réciproque est la complétude.
    Relative à une sémantique, elle entraîne la cohérence de toute théorie ayant un modèle et permet d'établir une non-prouvabilité par un contre-modèle. Elle ne dit rien de la puissance du calcul : un système qui ne dérive aucune formule la possède trivialement.
  formalism: |
    Γ ⊢ φ ⇒ Γ ⊨ φ
    ⊢ : dérivabilité ; ⊨ : conséquence logique
  related: [complétude, conséquence logique, règle d'inférence]
- headword: complétude
  english: completeness
  domain: symbolic
  minLevel: 5
  texts: |
    Garantie qu'une méthode de preuve ne laisse échapper aucune conclusion qui découle des points de départ.
    Propriété d'une méthode de démonstration assez puissante pour prouver tout ce qui découle réellement des hypothèses, sans rien manquer.
    Propriété d'un calcul dans lequel toute conséquence sémantique des prémisses admet une dérivation. Par extension, un algorithme de recherche la possède s'il trouve une solution chaque fois qu'il en existe une.
    Gödel l'a établie pour le premier ordre, dont les formules valides sont donc énumérables sans que leur ensemble soit décidable ; elle échoue au second ordre en sémantique standard. Les théorèmes d'incomplétude visent un autre sens : celui d'une théorie qui prouve ou réfute chaque énoncé.
  formalism: |
    Γ ⊨ φ ⇒ Γ ⊢ φ
    ⊨ : conséquence logique ; ⊢ : dérivabilité
  related: [correction d'un système logique, conséquence logique, théorèmes d'incomplétude de Gödel, décidabilité]
- headword: déduction naturelle
  english: natural deduction
  domain: symbolic
  minLevel: 5
  texts: |
    Façon d'écrire des preuves qui imite nos raisonnements : « supposons ceci, et voyons ce qui arrive ».
    Système de preuve proche du raisonnement des mathématiciens, où l'on pose des hypothèses provisoires que l'on retire une fois la conclusion obtenue.
    Système de preuve où chaque connecteur est défini par des règles d'introduction et d'élimination. Une hypothèse peut être déchargée : ayant dérivé B en supposant A, on conclut A → B sans cette supposition.
    La normalisation supprime les détours formés d'une introduction suivie d'une élimination ; elle correspond à la β-réduction du lambda-calcul typé. Dans le cas intuitionniste, les preuves normales ont la propriété de la sous-formule. Ajouter le raisonnement par l'absurde donne la logique classique.
  formalism: |
    →-intro : de Γ, A ⊢ B, tirer Γ ⊢ A → B
    →-élim : de Γ ⊢ A → B et Γ ⊢ A, tirer Γ ⊢ B
  references: |
    Prawitz | Natural Deduction: A Proof-Theoretical Study | 1965
  related: [calcul des séquents, règle d'inférence, lambda-calcul]
- headword: calcul des séquents
  english: sequent calculus
  domain: symbolic
  minLevel: 6
  texts: |
    Façon d'écrire des preuves où chaque ligne montre à gauche les suppositions, à droite les conclusions possibles.
    Système de preuve de Gentzen, dont chaque étape transforme une ligne signifiant « ces hypothèses entraînent au moins l'une de ces conclusions ».
    Système de preuve dont les règles introduisent chaque connecteur à gauche ou à droite d'un jugement Γ ⊢ Δ. Lues de la conclusion vers les prémisses, elles décomposent le but, ce qui se prête à la recherche automatique.
    Le théorème d'élimination des coupures donne la propriété de la sous-formule, donc la cohérence, au prix d'une croissance non élémentaire des preuves au premier ordre. Limiter la partie droite à une formule donne la logique intuitionniste ; contrôler contraction et affaiblissement mène à la logique linéaire.
  formalism: |
    A₁, …, Aₙ ⊢ B₁, …, Bₘ
    se lit : (A₁ ∧ … ∧ Aₙ) → (B₁ ∨ … ∨ Bₘ)
  references: |
    Gentzen | Untersuchungen über das logische Schließen | 1935
  related: [déduction naturelle, méthode des tableaux, règle d'inférence]
- headword: méthode des tableaux
  english: tableau method
  domain: symbolic
  aliases: [tableaux sémantiques]
  minLevel: 6
  texts: |
    Façon de prouver une phrase en cherchant, branche par branche, un cas où elle serait fausse, sans en trouver.
    Technique de preuve qui suppose une formule fausse, déploie en arbre tous les cas possibles et montre que chacun mène à une contradiction.
    Procédure de réfutation qui décompose les formules en un arbre, les conjonctions prolongeant une branche et les disjonctions la divisant. Une branche se ferme sur une formule et sa négation ; saturée et ouverte, elle décrit un modèle.
    Elle correspond à un calcul des séquents sans coupure et n'exige aucune mise en forme clausale. Au premier ordre, l'instanciation répétée des universelles peut ne pas terminer ; en logiques modales et de description, des conditions de blocage en font une procédure de décision.
  references: |
    Smullyan | First-Order Logic | 1968
  related: [calcul des séquents, principe de résolution, logique de description]
- headword: système de réécriture
  english: rewriting system
  domain: symbolic
  minLevel: 6
  texts: |
    Jeu de règles qui remplacent un morceau d'écriture par un autre, encore et encore, comme pour simplifier un calcul.
    Ensemble de règles de remplacement, comme « x + 0 devient x », que l'on applique à une expression tant que c'est possible.
    Ensemble d'équations orientées, appliquées en remplaçant une instance d'un membre gauche par l'instance correspondante du membre droit. S'il termine et s'il est confluent, tout terme possède une unique forme normale.
    La terminaison, indécidable en général, se prouve par des ordres bien fondés. Elle ramène la confluence à la confluence locale (lemme de Newman), vérifiable sur les paires critiques. La complétion de Knuth-Bendix tente de rendre convergent un ensemble d'équations, mais peut échouer ou diverger.
  formalism: |
    règle l → r : C[lσ] → C[rσ]
    C : contexte ; σ : substitution
  references: |
    Baader et Nipkow | Term Rewriting and All That | 1998
  related: [lambda-calcul, calcul formel, unification]
- headword: démonstration automatique de théorèmes
  english: automated theorem proving
  domain: symbolic
  acronym: ATP
  minLevel: 5
  texts: |
    Travail d'un ordinateur qui cherche tout seul la preuve qu'une affirmation mathématique est vraie.
    Recherche par un programme, sans aide humaine, d'une suite d'étapes logiques qui établit un énoncé mathématique à partir d'hypothèses.
    Construction algorithmique de la preuve formelle d'une conjecture à partir d'axiomes, sans guidage interactif. Elle procède souvent par réfutation, au moyen de la résolution, de la superposition ou des tableaux.
    Le premier ordre n'étant que semi-décidable, un délai dépassé ne réfute rien. Les démonstrateurs par saturation, comme E ou Vampire, dépendent de l'indexation des termes et du choix des clauses ; l'apprentissage sert à sélectionner les prémisses ou à proposer des étapes, ensuite vérifiées.
  related: [assistant de preuve, raisonnement automatique, principe de résolution, Logic Theorist]
- headword: assistant de preuve
  english: proof assistant
  domain: symbolic
  minLevel: 5
  texts: |
    Logiciel qui vérifie chaque étape d'une démonstration écrite par une personne, comme un correcteur très pointilleux.
    Type de logiciel dans lequel on rédige une démonstration pas à pas, la machine contrôlant chaque étape et indiquant ce qui reste à établir.
    Environnement interactif où l'utilisateur formalise définitions et théorèmes, puis guide la construction de démonstrations vérifiées mécaniquement. Des tactiques automatisent les étapes routinières, dans une théorie des types, une logique d'ordre supérieur ou une théorie des ensembles.
    Le critère de de Bruijn concentre la confiance dans un petit noyau qui revérifie les termes produits par les tactiques. La garantie reste relative aux axiomes admis et à la fidélité de l'énoncé formel à l'intention de son auteur, que le noyau ne contrôle pas.
  related: [Lean, Rocq, démonstration automatique de théorèmes, logique d'ordre supérieur]
- headword: Lean
  english: Lean
  domain: symbolic
  minLevel: 6
  category: software
  texts: |
    Logiciel né chez Microsoft, où des mathématiciens bâtissent ensemble une immense bibliothèque de preuves vérifiées.
    Logiciel de vérification de démonstrations, lancé en 2013 par Leonardo de Moura, qui est aussi un langage de programmation.
    Assistant de preuve et langage fonctionnel à types dépendants, issu de Microsoft Research et associé à la bibliothèque communautaire Mathlib. Son verdict mécanique sert aussi de récompense pour entraîner des modèles à démontrer des théorèmes.
    Sa théorie comprend des types inductifs, des univers non cumulatifs, des quotients et l'indifférence définitionnelle aux preuves ; Mathlib y raisonne classiquement, avec l'axiome du choix. Valider une preuve générée exige de contrôler les axiomes utilisés, la commande sorry permettant d'admettre n'importe quel but.
  references: |
    de Moura et al. | The Lean Theorem Prover (System Description) | 2015
  related: [assistant de preuve, Rocq, démonstration automatique de théorèmes]
- headword: Rocq
  english: Rocq
  domain: symbolic
  aliases: [Coq]
  minLevel: 6
  category: software
  texts: |
    Logiciel français, qui portait le nom d'un oiseau de basse-cour, servant à vérifier des preuves et des programmes.
    Logiciel créé à l'Inria pour écrire des démonstrations contrôlées par ordinateur, avec lequel a été vérifié le théorème des quatre couleurs.
    Assistant de preuve développé à l'Inria depuis les années 1980, longtemps nommé Coq et fondé sur le calcul des constructions inductives. Il a servi à certifier le compilateur CompCert et le théorème de Feit-Thompson.
    Les propositions y sont des types et les preuves des termes du langage Gallina, vérifiés par un noyau. La logique est constructive par défaut et impose la terminaison des fonctions. L'extraction efface les parties purement logiques pour produire du code OCaml ou Haskell.
  references: |
    Coquand et Huet | The Calculus of Constructions | 1988
  related: [assistant de preuve, Lean, lambda-calcul]
- headword: vérification de modèles
  english: model checking
  domain: symbolic
  minLevel: 6
  texts: |
    Examen automatique de toutes les situations possibles d'un appareil : cet ascenseur peut-il démarrer porte ouverte ?
    Technique qui explore tous les comportements possibles d'un système pour garantir qu'une exigence est respectée, ou montrer un scénario qui la viole.
    Méthode formelle qui décide si un système de transitions, généralement fini, satisfait une propriété exprimée en logique temporelle. En cas d'échec, elle fournit le plus souvent une exécution servant de contre-exemple.
    Le problème est linéaire en la taille du système et en celle de la formule pour CTL, PSPACE-complet pour LTL. Le nombre d'états croissant exponentiellement avec les composants, on recourt aux diagrammes de décision, au dépliage borné par SAT et à l'abstraction raffinée par contre-exemples.
  formalism: |
    décider si M, s₀ ⊨ φ
    M : structure de Kripke ; s₀ : état initial
  references: |
    Baier et Katoen | Principles of Model Checking | 2008
  related: [logique temporelle, diagramme de décision binaire, démonstration automatique de théorèmes]
- headword: calcul formel
  english: computer algebra
  domain: symbolic
  aliases: [calcul symbolique]
  minLevel: 4
  texts: |
    Mathématiques faites par un ordinateur avec des lettres et des fractions exactes, sans jamais arrondir.
    Manipulation exacte d'expressions mathématiques par un ordinateur, qui développe, factorise ou dérive des formules au lieu de donner des valeurs approchées.
    Domaine des algorithmes opérant sur des représentations exactes d'objets mathématiques, tels que polynômes, matrices et fonctions. À la différence du calcul numérique, il ne commet pas d'erreur d'arrondi et conserve des paramètres littéraux.
    Le gonflement des expressions intermédiaires se combat par des méthodes modulaires. Les bases de Gröbner traitent les systèmes polynomiaux, à un coût doublement exponentiel au pire. Le théorème de Richardson rend indécidable le test de nullité pour des classes assez riches d'expressions.
  references: |
    von zur Gathen et Gerhard | Modern Computer Algebra | 1999
  related: [système de réécriture, démonstration automatique de théorèmes, Lisp]
- headword: synthèse de programmes
  english: program synthesis
  domain: symbolic
  minLevel: 6
  texts: |
    Fabrication automatique d'un petit logiciel à partir d'exemples ou d'une description de ce qu'il doit faire.
    Construction automatique d'un code informatique qui respecte une description du résultat attendu, donnée par exemple sous forme d'entrées et de sorties.
    Recherche, dans un langage donné, d'un programme satisfaisant une spécification logique ou des exemples d'entrées-sorties. Elle procède par énumération, déduction, résolution de contraintes ou échantillonnage guidé par un modèle appris.
    Indécidable en général, elle devient praticable avec une grammaire restreinte ou une esquisse à trous. La boucle CEGIS alterne proposition d'un candidat et recherche d'un contre-exemple. Des exemples seuls sous-déterminent l'intention, d'où le besoin de classer les solutions, par exemple selon leur simplicité.
  formalism: |
    trouver P tel que ∀x, φ(x, P(x))
    φ : spécification
  references: |
    Manna et Waldinger | A Deductive Approach to Program Synthesis | 1980
  related: [programmation logique inductive, programmation génétique, génération de code]
- headword: problème SAT
  english: Boolean satisfiability problem
  domain: symbolic
  aliases: [satisfiabilité booléenne, SAT]
  minLevel: 5
  texts: |
    Casse-tête : peut-on régler des interrupteurs, allumés ou éteints, pour respecter toutes les conditions d'une liste ?
    Question de savoir s'il existe une façon de donner la valeur vrai ou faux à des variables pour rendre vraie une formule logique.
    Problème de décision demandant si une formule propositionnelle, d'ordinaire en forme normale conjonctive, admet un modèle. Premier problème prouvé NP-complet, il sert de cible de traduction en vérification et en planification.
    Les restrictions aux clauses binaires, de Horn ou aux équations affines sont polynomiales. Les instances aléatoires à trois littéraux présentent un pic de difficulté vers 4,27 clauses par variable, alors que des instances industrielles bien plus grandes cèdent à l'apprentissage de clauses.
  formalism: |
    existe-t-il x ∈ {0, 1}ⁿ tel que φ(x) = 1 ?
  references: |
    Cook | The Complexity of Theorem-Proving Procedures | 1971
  related: [problème NP-complet, problème de satisfaction de contraintes, MaxSAT, satisfiabilité modulo théories]
- headword: algorithme DPLL
  english: DPLL algorithm
  domain: symbolic
  aliases: [algorithme de Davis-Putnam-Logemann-Loveland]
  minLevel: 5
  texts: |
    Méthode pour casse-tête logiques : essayer « vrai », noter ce que cela oblige, puis essayer « faux » en cas d'impasse.
    Méthode de 1962 qui cherche à rendre une formule vraie en fixant ses variables une à une, et annule son dernier choix en cas de contradiction.
    Procédure complète de satisfiabilité qui combine branchement sur une variable, propagation unitaire, élimination des littéraux purs et retour arrière chronologique. Elle s'arrête quand toutes les clauses sont satisfaites ou toutes les branches réfutées.
    Sa mémoire reste polynomiale, contrairement à celle de la procédure de Davis et Putnam, qui élimine les variables par résolution. Ses exécutions sur les formules insatisfiables correspondent à la résolution arborescente, d'où des bornes inférieures exponentielles quelle que soit l'heuristique de branchement.
  formalism: |
    SAT(φ) = SAT(φ[x := 1]) ∨ SAT(φ[x := 0])
    au pire O(2ⁿ) nœuds pour n variables
  references: |
    Davis et al. | A Machine Program for Theorem-Proving | 1962
  related: [apprentissage de clauses par conflits, problème SAT, propagation unitaire, retour sur trace]
- headword: apprentissage de clauses par conflits
  english: conflict-driven clause learning
  domain: symbolic
  acronym: CDCL
  minLevel: 6
  texts: |
    Méthode pour casse-tête logiques qui note la cause de chaque impasse, pour ne plus refaire la même erreur.
    Technique de résolution de formules logiques qui analyse chaque contradiction rencontrée, en tire une nouvelle contrainte et revient directement aux choix responsables.
    Extension de DPLL qui analyse le graphe d'implications à chaque échec pour ajouter à la formule une conséquence interdisant sa cause. Le solveur effectue alors un retour arrière non chronologique et reprend la propagation.
    L'analyse s'arrête d'ordinaire au premier point d'implication unique. L'efficacité tient aussi aux littéraux surveillés, à l'heuristique d'activité VSIDS et à l'oubli des clauses peu utiles. Avec redémarrages et choix non déterministes, la méthode simule polynomialement la résolution générale, dont elle partage les bornes inférieures.
  references: |
    Marques-Silva et Sakallah | GRASP: A Search Algorithm for Propositional Satisfiability | 1999
  related: [algorithme DPLL, problème SAT, propagation unitaire]
- headword: satisfiabilité modulo théories
  english: satisfiability modulo theories
  domain: symbolic
  acronym: SMT
  minLevel: 6
  texts: |
    Casse-tête logique dont les conditions parlent aussi de nombres, comme « x dépasse 3 ou y vaut x ».
    Question de savoir si l'on peut rendre vraie une formule mêlant « et », « ou », « non » et conditions sur des nombres ou des tableaux.
    Problème de l'existence d'un modèle pour une formule dont les symboles ont une interprétation imposée : arithmétique, tableaux, vecteurs de bits. Un solveur SAT traite la structure booléenne, et des procédures spécialisées vérifient les conjonctions d'atomes.
    Dans DPLL(T), les conflits de théorie reviennent sous forme de clauses apprises. La méthode de Nelson-Oppen combine des théories stablement infinies à signatures disjointes. L'arithmétique entière non linéaire est indécidable, et les quantificateurs sont souvent traités par instanciation heuristique, d'où des réponses indéterminées.
  formalism: |
    existe-t-il M tel que M ⊨ T et M ⊨ φ ?
    T : théorie de fond
  references: |
    de Moura et Bjørner | Z3: An Efficient SMT Solver | 2008
  related: [problème SAT, apprentissage de clauses par conflits, problème de satisfaction de contraintes]
- headword: MaxSAT
  english: MaxSAT
  domain: symbolic
  aliases: [satisfiabilité maximale]
  minLevel: 6
  texts: |
    Casse-tête logique où, faute de pouvoir respecter toutes les conditions, on en respecte le plus possible.
    Problème qui consiste à choisir des valeurs vrai ou faux de façon à remplir le plus grand nombre de conditions d'une liste.
    Problème d'optimisation cherchant une valuation qui maximise le nombre ou le poids des clauses satisfaites. Sa variante partielle sépare les clauses dures, obligatoires, des clauses souples, dont la violation a un coût.
    Il est NP-difficile dès deux littéraux par clause. Avec exactement trois variables distinctes par clause, un tirage uniforme en satisfait 7/8 en moyenne, rapport d'approximation optimal si P ≠ NP. Les solveurs exacts exploitent des noyaux insatisfiables ou la séparation et évaluation.
  formalism: |
    maxₓ ∑ᵢ wᵢ Cᵢ(x), x ∈ {0, 1}ⁿ
    Cᵢ(x) = 1 si la clause i est satisfaite
    wᵢ : poids de la clause
  related: [problème SAT, clause, séparation et évaluation]
- headword: propagation unitaire
  english: unit propagation
  domain: symbolic
  minLevel: 6
  texts: |
    Réflexe logique : quand une condition n'a plus qu'une façon d'être vraie, on l'adopte, puis on recommence.
    Simplification d'une formule logique qui repère les conditions où une seule possibilité subsiste, fixe la variable concernée et répercute ce choix en cascade.
    Règle qui rend vrai le dernier littéral non affecté d'une clause dont tous les autres sont faux. Elle est répétée jusqu'à un point fixe ou jusqu'à un conflit, lorsqu'une clause devient entièrement fausse.
    Réalisable en temps linéaire, elle décide la satisfiabilité des formules de Horn, mais reste incomplète en général. Elle occupe l'essentiel du temps des solveurs ; surveiller deux littéraux par clause évite la plupart des visites et toute mise à jour de ces pointeurs au retour arrière.
  formalism: |
    ℓ, (¬ℓ ∨ C) ⊢ C
    ℓ : littéral ; C : reste de la clause
  related: [algorithme DPLL, propagation de contraintes, clause, apprentissage de clauses par conflits]
- headword: diagramme de décision binaire
  english: binary decision diagram
  domain: symbolic
  acronym: BDD
  minLevel: 6
  texts: |
    Parcours fléché de questions par oui ou non, où les chemins identiques sont fusionnés pour gagner de la place.
    Schéma qui représente une formule logique par des tests vrai ou faux successifs, en ne gardant qu'un exemplaire des parties identiques.
    Graphe orienté acyclique représentant une fonction booléenne, dont chaque nœud teste une variable et dont les feuilles valent 0 ou 1. Réduit et ordonné, il est canonique : deux formules équivalentes donnent le même graphe.
    À ordre commun, une opération binaire coûte au plus le produit des tailles, et le comptage des modèles est linéaire. La taille dépend parfois exponentiellement de l'ordre des variables, dont l'optimisation est NP-difficile ; le bit central d'une multiplication reste exponentiel pour tout ordre.
  formalism: |
    f = (¬x ∧ f[x := 0]) ∨ (x ∧ f[x := 1])
    décomposition de Shannon en chaque nœud
  references: |
    Bryant | Graph-Based Algorithms for Boolean Function Manipulation | 1986
  related: [compilation de connaissances, table de vérité, vérification de modèles]
- headword: compilation de connaissances
  english: knowledge compilation
  domain: symbolic
  minLevel: 7
  texts: |
    Gros rangement, fait une seule fois, de ce que sait une machine, pour qu'elle réponde ensuite très vite.
    Traduction préalable, parfois longue, d'un ensemble de règles logiques vers une forme qui permet ensuite de répondre rapidement à de nombreuses questions.
    Transformation hors ligne d'une théorie logique vers un langage cible où certaines requêtes deviennent polynomiales en la taille du résultat. Son coût est amorti sur les interrogations : cohérence, implication de clauses, comptage.
    Les langages se comparent par leur concision et par les requêtes et transformations qu'ils rendent traitables. La décomposabilité des conjonctions suffit au test de cohérence ; le déterminisme des disjonctions y ajoute le comptage (d-DNNF). La forme obtenue peut être exponentiellement plus grande que la source.
  references: |
    Darwiche et Marquis | A Knowledge Compilation Map | 2002
  related: [diagramme de décision binaire, comptage de modèles, base de connaissances]
- headword: comptage de modèles
  english: model counting
  domain: symbolic
  minLevel: 7
  texts: |
    Calcul du nombre de solutions d'un casse-tête logique, au lieu d'en chercher une seule.
    Problème qui demande de combien de façons on peut attribuer vrai ou faux aux variables d'une formule pour la rendre vraie.
    Calcul du nombre de valuations qui satisfont une formule propositionnelle, noté #SAT. Sa version pondérée additionne les poids des solutions, et l'inférence exacte dans un réseau bayésien discret s'y ramène.
    Le problème est #P-complet, même pour les clauses binaires, dont la satisfiabilité est facile. Les méthodes exactes décomposent la formule en composantes mises en cache ou la compilent ; le hachage par contraintes de parité donne des approximations garanties à l'aide d'un oracle SAT.
  formalism: |
    N(φ) = |{x ∈ {0, 1}ⁿ : φ(x) = 1}|
  references: |
    Valiant | The Complexity of Enumeration and Reliability Problems | 1979
  related: [problème SAT, compilation de connaissances, réseau bayésien]
- headword: logique floue
  english: fuzzy logic
  domain: symbolic
  minLevel: 4
  texts: |
    Façon de raisonner où une phrase peut être un peu vraie ou très vraie, comme « l'eau est chaude ».
    Manière de raisonner avec des degrés de vérité entre 0 et 1, pour appliquer des règles aux mots vagues comme « tiède » ou « rapide ».
    Système multivalué où les énoncés prennent un degré de vérité dans [0, 1] et où les connecteurs deviennent des opérations numériques. Ce degré traduit la gradualité d'une propriété, et non la probabilité d'un événement.
    La conjonction est une t-norme : minimum, produit ou celle de Łukasiewicz. La vérifonctionnalité interdit de conserver toutes les lois booléennes ; avec minimum et maximum, le tiers exclu tombe. Les régulateurs de Mamdani et de Takagi-Sugeno s'en servent pour interpoler entre des règles.
  formalism: |
    v(A ∧ B) = min(v(A), v(B))
    v(A ∨ B) = max(v(A), v(B))
    v(¬A) = 1 − v(A) (opérateurs de Zadeh)
  references: |
    Zadeh | Fuzzy Sets | 1965
  related: [ensemble flou, défuzzification, théorie des possibilités]
- headword: ensemble flou
  english: fuzzy set
  domain: symbolic
  aliases: [sous-ensemble flou]
  minLevel: 5
  texts: |
    Groupe sans frontière nette, dont on fait plus ou moins partie, comme celui des personnes grandes.
    Collection à laquelle chaque élément appartient à un certain degré, compris entre 0 et 1, au lieu d'être simplement dedans ou dehors.
    Partie d'un univers définie par une fonction d'appartenance à valeurs dans [0, 1], qui généralise la fonction indicatrice. Son noyau regroupe les éléments de degré 1, son support ceux de degré non nul.
    Il équivaut à la famille emboîtée de ses α-coupes, et le principe d'extension y transporte les fonctions ordinaires. Les degrés n'ont pas à sommer à 1 et dépendent du contexte. Dans les variantes de type 2, le degré d'appartenance est lui-même imprécis.
  formalism: |
    μ : X → [0, 1]
    α-coupe : {x ∈ X : μ(x) ≥ α}
  references: |
    Zadeh | Fuzzy Sets | 1965
  related: [logique floue, défuzzification, théorie des possibilités]
- headword: défuzzification
  english: defuzzification
  domain: symbolic
  minLevel: 6
  texts: |
    Passage d'un conseil vague, comme « chauffe assez fort », à un réglage précis du bouton.
    Dernière étape d'un système à règles graduelles, qui transforme plusieurs conclusions plus ou moins vraies en un seul nombre utilisable.
    Conversion d'un ensemble flou, issu de l'agrégation des règles, en une valeur numérique unique. Les méthodes usuelles retiennent le centre de gravité de la fonction d'appartenance ou la moyenne de ses points maximaux.
    Le centre de gravité varie continûment, mais peut tomber entre deux modes : éviter par la gauche ou par la droite devient aller tout droit. Choisir un point maximal lève ce défaut au prix de discontinuités. Les systèmes de Takagi-Sugeno calculent directement une moyenne pondérée.
  formalism: |
    y* = ∫ y μ(y) dy / ∫ μ(y) dy
    μ : fonction d'appartenance de la sortie
  related: [logique floue, ensemble flou]
- headword: logique modale
  english: modal logic
  domain: symbolic
  minLevel: 6
  texts: |
    Façon de raisonner qui distingue ce qui est vrai, ce qui pourrait l'être et ce qui l'est forcément.
    Système de raisonnement qui ajoute aux affirmations les nuances « il est nécessaire que » et « il est possible que ».
    Extension de la logique classique par deux opérateurs duaux de nécessité et de possibilité. Dans la sémantique de Kripke, une formule est nécessaire en un monde si elle est vraie dans tous les mondes accessibles depuis lui.
    Les axiomes reflètent des propriétés de l'accessibilité : T la réflexivité, 4 la transitivité, 5 le caractère euclidien. Le langage de base est le fragment du premier ordre invariant par bisimulation. La satisfiabilité est PSPACE-complète pour K et S4, NP-complète pour S5.
  formalism: |
    w ⊨ □φ ⇔ ∀v, (w R v ⇒ v ⊨ φ)
    ◇φ ≡ ¬□¬φ
    R : relation d'accessibilité
  references: |
    Blackburn et al. | Modal Logic | 2001
  related: [logique temporelle, logique épistémique, logique déontique, théorie des possibilités]
- headword: logique temporelle
  english: temporal logic
  domain: symbolic
  minLevel: 6
  texts: |
    Langage précis pour raisonner avec des mots comme « toujours », « un jour » et « jusqu'à ce que ».
    Système de raisonnement sur l'ordre des événements, qui permet d'écrire des exigences comme « toute demande finira par recevoir une réponse ».
    Formalisme modal dont les opérateurs portent sur les états successifs d'une exécution : instant suivant, toujours, finalement, jusqu'à. Il exprime des propriétés de sûreté, où rien de mauvais n'arrive, et de vivacité, où un événement attendu survient.
    LTL décrit des traces linéaires, CTL quantifie sur les branches du futur ; leurs expressivités sont incomparables, et CTL* les englobe. La satisfiabilité de LTL est PSPACE-complète ; une formule se traduit en un automate de Büchi de taille exponentielle au pire.
  formalism: |
    G(demande → F réponse)
    F φ ≡ vrai U φ ; G φ ≡ ¬F ¬φ
    G : toujours ; F : un jour ; U : jusqu'à
  references: |
    Pnueli | The Temporal Logic of Programs | 1977
  related: [logique modale, vérification de modèles, algèbre des intervalles d'Allen]
- headword: logique épistémique
  english: epistemic logic
  domain: symbolic
  minLevel: 6
  texts: |
    Façon de raisonner sur qui sait quoi, comme dans « je sais que tu ne sais pas ».
    Système de raisonnement qui décrit ce que chaque personne ou programme sait, y compris sur le savoir des autres.
    Formalisme modal de la connaissance, où un agent sait une formule si elle est vraie dans tous les mondes qu'il ne distingue pas du monde réel. Il définit aussi la connaissance commune d'un groupe.
    S5 modélise un savoir véridique et introspectif, KD45 une croyance cohérente mais faillible. Ces systèmes supposent l'omniscience logique : l'agent connaît toutes les conséquences de ce qu'il sait. Les versions dynamiques traitent une annonce publique comme une suppression de mondes.
  formalism: |
    Kᵢφ → φ (vérité)
    Kᵢφ → KᵢKᵢφ (introspection positive)
    Kᵢφ : l'agent i sait que φ
  references: |
    Fagin et al. | Reasoning About Knowledge | 1995
  related: [logique modale, théorie de l'esprit, révision des croyances]
- headword: logique déontique
  english: deontic logic
  domain: symbolic
  minLevel: 6
  texts: |
    Façon de raisonner sur ce qui est obligatoire, permis ou interdit, comme dans un règlement.
    Système de raisonnement sur les obligations, les permissions et les interdictions, qui sert à vérifier ce qu'impose un ensemble de règles.
    Formalisme modal des normes, où une formule est obligatoire si elle est vraie dans tous les mondes idéaux accessibles. Une obligation n'implique pas sa réalisation, ce qui permet de représenter les violations.
    Le système standard, KD, exclut les obligations contradictoires. Il souffre du paradoxe de Ross et représente mal les devoirs nés d'une violation, comme le montre le paradoxe de Chisholm ; on lui substitue des opérateurs dyadiques, des préférences entre mondes ou des règles révisables.
  formalism: |
    Pφ ≡ ¬O¬φ ; axiome D : Oφ → Pφ
    O : obligatoire ; P : permis
  references: |
    von Wright | Deontic Logic | 1951
  related: [logique modale, logique épistémique, système multiagent]
- headword: logique de description
  english: description logic
  domain: symbolic
  minLevel: 6
  texts: |
    Langage pour définir des familles de choses, comme « un parent est quelqu'un qui a un enfant », puis les classer.
    Famille de langages servant à définir des catégories et leurs relations, assez limités pour qu'un programme puisse vérifier si l'une en contient une autre.
    Famille de formalismes, pour la plupart fragments décidables du premier ordre, qui construisent des concepts à partir de classes et de rôles binaires. Une base y sépare la terminologie (TBox) des assertions sur les individus (ABox).
    Les constructeurs fixent la complexité : avec une TBox générale, la subsomption est polynomiale dans EL et EXPTIME-complète dans ALC, variante notationnelle de la logique multimodale K. SROIQ fonde OWL 2 DL, tandis que DL-Lite permet de réécrire les requêtes en SQL.
  formalism: |
    Parent ≡ Personne ⊓ ∃aEnfant.Personne
    C ⊑ D : tout C est un D
  references: |
    Baader et al. | The Description Logic Handbook: Theory, Implementation, and Applications | 2003
  related: [OWL, ontologie, subsomption, logique du premier ordre]
- headword: logique d'ordre supérieur
  english: higher-order logic
  domain: symbolic
  acronym: HOL
  minLevel: 6
  texts: |
    Langage de raisonnement qui peut dire « pour toutes les qualités », et pas seulement « pour tous les objets ».
    Système de raisonnement où « pour tout » et « il existe » portent aussi sur des propriétés et des fonctions, et pas uniquement sur des objets.
    Formalisme qui autorise à quantifier sur les prédicats et les fonctions, et à les passer en arguments. Des types y préviennent les paradoxes ; le principe de récurrence s'y écrit en un seul axiome.
    En sémantique standard, elle caractérise les entiers à isomorphisme près, mais perd la compacité et n'admet aucun calcul effectif complet. Les modèles généraux de Henkin rétablissent la complétude. L'unification y est indécidable, ce qui complique l'automatisation dans des outils comme Isabelle.
  formalism: |
    ∀P [P(0) ∧ ∀n (P(n) → P(n+1)) → ∀n P(n)]
  references: |
    Church | A Formulation of the Simple Theory of Types | 1940
  related: [logique du premier ordre, assistant de preuve, lambda-calcul]
- headword: logique des défauts
  english: default logic
  domain: symbolic
  minLevel: 6
  texts: |
    Façon de raisonner avec des règles « sauf preuve du contraire » : un oiseau vole, sauf exception connue.
    Système de raisonnement dû à Raymond Reiter, dont les règles générales s'appliquent tant que rien de connu ne vient les contredire.
    Formalisme non monotone de Reiter, dont les règles concluent à partir d'un prérequis si leur justification reste cohérente avec les croyances. Les ensembles de conclusions acceptables, appelés extensions, sont définis par un point fixe.
    Une théorie peut avoir zéro, une ou plusieurs extensions ; les théories normales, où justification et conclusion coïncident, en ont toujours. Dans le cas propositionnel, l'inférence crédule est Σ₂ᵖ-complète et l'inférence sceptique Π₂ᵖ-complète. La priorité à la règle la plus spécifique doit être codée explicitement.
  formalism: |
    α : β / γ
    si α est établi et β cohérent, conclure γ
  references: |
    Reiter | A Logic for Default Reasoning | 1980
  related: [raisonnement non monotone, négation par l'échec, programmation par ensembles-réponses]
- headword: raisonnement non monotone
  english: non-monotonic reasoning
  domain: symbolic
  minLevel: 6
  texts: |
    Façon de penser où l'on retire une conclusion en apprenant du nouveau : cet oiseau est un manchot !
    Manière de tirer des conclusions provisoires, qu'une information supplémentaire peut annuler sans que les faits de départ soient remis en cause.
    Inférence pour laquelle l'ajout de prémisses peut invalider des conclusions antérieures, contrairement à la déduction classique. Elle traite les exceptions et l'information incomplète, par les défauts, la circonscription ou la logique autoépistémique.
    Les sémantiques préférentielles ne retiennent que les modèles les plus normaux des prémisses. Le système P en axiomatise les propriétés, dont la monotonie prudente : ajouter une conclusion déjà acquise ne retire rien. Des règles en conflit obligent à choisir entre inférences crédule et sceptique.
  formalism: |
    Γ |∼ φ n'entraîne pas Γ ∪ {ψ} |∼ φ
    |∼ : conséquence révisable
  references: |
    Kraus et al. | Nonmonotonic Reasoning, Preferential Models and Cumulative Logics | 1990
  related: [logique des défauts, révision des croyances, négation par l'échec, système de maintien de la vérité]
- headword: hypothèse du monde clos
  english: closed-world assumption
  domain: symbolic
  acronym: CWA
  aliases: [hypothèse du monde fermé]
  minLevel: 5
  texts: |
    Principe selon lequel ce qui n'est pas écrit est faux : un train absent de l'horaire n'existe pas.
    Convention qui suppose une base d'informations complète, si bien que tout fait qu'on ne peut pas en tirer est tenu pour faux.
    Convention qui ajoute à une base la négation de tout atome clos qui n'en est pas conséquence. Implicite dans les bases de données, elle évite de stocker les faits négatifs et rend l'inférence non monotone.
    Elle préserve la cohérence des théories de Horn, mais pas celle des théories disjonctives : de p ∨ q, elle tire à la fois ¬p et ¬q. La version généralisée de Minker ne nie que les atomes faux dans tous les modèles minimaux.
  formalism: |
    CWA(K) = K ∪ {¬p : K ⊭ p}
    p : atome clos ; K : base
  references: |
    Reiter | On Closed World Data Bases | 1978
  related: [hypothèse du monde ouvert, négation par l'échec, raisonnement non monotone]
- headword: hypothèse du monde ouvert
  english: open-world assumption
  domain: symbolic
  acronym: OWA
  minLevel: 5
  texts: |
    Principe selon lequel ce qui n'est pas écrit reste inconnu : c'est peut-être vrai quand même.
    Convention qui suppose une base d'informations incomplète, si bien que l'absence d'un fait ne permet pas de le déclarer faux.
    Convention selon laquelle un énoncé qui n'est ni déductible ni réfutable reste indéterminé. Adoptée par OWL et les logiques de description, elle ne retient comme réponses certaines que celles qui valent dans tous les modèles.
    Elle préserve la monotonie, donc convient à la fusion de sources partielles. Une restriction de cardinalité y produit des inférences plutôt qu'un contrôle : une valeur obligatoire absente est supposée exister. Valider des données demande un langage de contraintes comme SHACL ou une clôture locale.
  formalism: |
    K ⊭ p n'entraîne pas K ⊨ ¬p
  related: [hypothèse du monde clos, OWL, logique de description]
- headword: négation par l'échec
  english: negation as failure
  domain: symbolic
  acronym: NAF
  minLevel: 6
  texts: |
    Règle d'un programme qui répond « c'est faux » après avoir cherché partout une preuve sans en trouver.
    Mécanisme de Prolog qui tient « non A » pour vrai lorsque toutes les tentatives de démontrer A se sont terminées sans succès.
    Règle opérationnelle de la programmation logique, qui fait réussir « not p » lorsque la recherche d'une preuve de p s'épuise en temps fini. Elle exprime une absence de preuve, et non la fausseté classique.
    La complétion de Clark la justifie en lisant les règles comme des équivalences. Appliquée à un but contenant des variables libres, elle peut devenir incorrecte. La récursion à travers elle doit être exclue par stratification, ou interprétée par la sémantique bien fondée ou les modèles stables.
  formalism: |
    not p réussit ⇔ p échoue en temps fini
  references: |
    Clark | Negation as Failure | 1978
  related: [hypothèse du monde clos, Prolog, raisonnement non monotone]
- headword: révision des croyances
  english: belief revision
  domain: symbolic
  minLevel: 6
  texts: |
    Art de changer d'avis le moins possible quand on apprend une chose qui contredit ce qu'on pensait.
    Opération qui intègre une information nouvelle à ce qu'un système tient pour vrai, en abandonnant le minimum nécessaire pour éviter une contradiction.
    Incorporation d'une formule à une théorie, avec priorité à l'information nouvelle, maintien de la cohérence et changement minimal. Les postulats AGM caractérisent les opérateurs rationnels, à côté de l'expansion et de la contraction.
    Dans le cas propositionnel fini, un opérateur AGM revient à choisir les modèles de la nouvelle formule les plus plausibles selon un préordre total. Le monde est supposé statique, à la différence de la mise à jour ; l'itération exige d'autres postulats, comme ceux de Darwiche et Pearl.
  formalism: |
    K ∗ φ = (K ÷ ¬φ) + φ (identité de Levi)
    ÷ : contraction ; + : expansion
  references: |
    Alchourrón et al. | On the Logic of Theory Change: Partial Meet Contraction and Revision Functions | 1985
  related: [système de maintien de la vérité, raisonnement non monotone, logique épistémique]
- headword: système de maintien de la vérité
  english: truth maintenance system
  domain: symbolic
  acronym: TMS
  minLevel: 7
  texts: |
    Carnet où une machine note pourquoi elle croit chaque chose, pour l'effacer si la raison disparaît.
    Module qui garde la justification de chaque conclusion d'un programme, afin de retirer celles qui ne tiennent plus quand une hypothèse change.
    Composant associé à un moteur d'inférence, qui enregistre les dépendances entre hypothèses et conclusions et propage leurs changements de statut. Il fournit des explications et identifie les suppositions responsables d'une contradiction.
    La version à justifications de Doyle maintient un seul contexte, où chaque nœud cru possède un support non circulaire. L'ATMS de de Kleer étiquette les nœuds par leurs ensembles minimaux et cohérents d'hypothèses : il traite tous les contextes à la fois, avec des étiquettes parfois exponentielles.
  references: |
    Doyle | A Truth Maintenance System | 1979
  related: [révision des croyances, raisonnement non monotone, moteur d'inférence]
- headword: argumentation abstraite
  english: abstract argumentation
  domain: symbolic
  minLevel: 7
  texts: |
    Façon de départager un débat en dessinant des flèches qui montrent quelle idée attaque quelle autre.
    Méthode qui détermine quelles positions d'un débat sont défendables en regardant seulement lesquelles s'attaquent entre elles, sans examiner leur contenu.
    Cadre de Dung qui représente un débat par un graphe orienté d'attaques et en extrait des ensembles acceptables, les extensions. Un ensemble est admissible s'il est sans conflit et contre-attaque tous les attaquants de ses membres.
    L'extension fondée, plus petit point fixe de la fonction de défense, est unique et se calcule en temps polynomial. Les extensions préférées existent toujours, les stables pas nécessairement. L'acceptation crédule est NP-complète pour ces deux sémantiques, et l'acceptation sceptique préférée est Π₂ᵖ-complète.
  formalism: |
    F = (A, R), R ⊆ A × A
    S défend a ⇔ ∀b (b R a ⇒ ∃c ∈ S, c R b)
    A : arguments ; R : attaques
  references: |
    Dung | On the Acceptability of Arguments and its Fundamental Role in Nonmonotonic Reasoning, Logic Programming and n-Person Games | 1995
  related: [raisonnement non monotone, logique des défauts, système multiagent]
- headword: théorie des possibilités
  english: possibility theory
  domain: symbolic
  minLevel: 6
  texts: |
    Façon de décrire un doute avec deux notes : à quel point c'est envisageable, à quel point c'est sûr.
    Manière de représenter l'incertitude en classant les situations de la plus normale à la plus surprenante, un événement étant noté d'après son cas le plus plausible.
    Cadre de l'incertain où la mesure d'une union est le maximum des mesures, et non leur somme. Une mesure duale, la nécessité, exprime la certitude ; l'ignorance totale laisse un événement et son contraire pleinement envisageables.
    Proposée par Zadeh et développée par Dubois et Prade, elle admet une lecture ordinale, au conditionnement fondé sur le minimum, et une lecture numérique. Dans celle-ci, la mesure est une probabilité supérieure, et une plausibilité de Dempster-Shafer dont les éléments focaux sont emboîtés.
  formalism: |
    Π(A ∪ B) = max(Π(A), Π(B))
    N(A) = 1 − Π(non A)
    Π : possibilité ; N : nécessité
  references: |
    Zadeh | Fuzzy Sets as a Basis for a Theory of Possibility | 1978
  related: [théorie de Dempster-Shafer, ensemble flou, logique floue, probabilité]
- headword: théorie de Dempster-Shafer
  english: Dempster-Shafer theory
  domain: symbolic
  aliases: [théorie des fonctions de croyance]
  minLevel: 6
  texts: |
    Façon de réunir des témoignages qui permet de soupçonner « Paul ou Léa » sans choisir entre les deux.
    Méthode qui répartit la confiance entre des groupes d'hypothèses plutôt qu'entre des hypothèses isolées, puis combine les indices venus de plusieurs sources.
    Cadre de l'incertain qui attribue des masses de somme 1 aux parties d'un ensemble d'hypothèses. Il en tire une croyance et une plausibilité pour chaque événement, et distingue ainsi l'ignorance de l'équiprobabilité.
    La règle de combinaison multiplie les masses, les affecte aux intersections et renormalise le conflit. Elle suppose des sources indépendantes et fiables, et devient contre-intuitive en cas de fort désaccord. Des masses limitées aux singletons redonnent une probabilité ; le calcul général est exponentiel.
  formalism: |
    Bel(A) = ∑ m(B), pour B ⊆ A
    Pl(A) = 1 − Bel(non A)
    m : masses, avec m(∅) = 0
  references: |
    Shafer | A Mathematical Theory of Evidence | 1976
  related: [théorie des possibilités, facteur de certitude, fusion de capteurs]
- headword: facteur de certitude
  english: certainty factor
  domain: symbolic
  minLevel: 6
  texts: |
    Note accrochée à une règle d'un programme, pour dire à quel point on peut croire sa conclusion.
    Nombre entre −1 et 1 qui indique, dans un système expert, à quel point un indice renforce ou affaiblit une hypothèse.
    Coefficient heuristique introduit dans MYCIN pour mesurer la variation de croyance qu'apporte une observation. Il se propage par le minimum dans une conjonction de prémisses et par un produit le long d'une règle.
    Sa combinaison locale suppose une modularité que l'incertitude ne possède pas en général : des indices corrélés sont comptés deux fois. Heckerman a montré qu'une lecture probabiliste cohérente, par rapports de vraisemblance, exige l'indépendance conditionnelle et un réseau de règles arborescent.
  formalism: |
    CF = CF₁ + CF₂ (1 − CF₁)
    pour deux indices favorables (CF₁, CF₂ ≥ 0)
  references: |
    Shortliffe et Buchanan | A Model of Inexact Reasoning in Medicine | 1975
  related: [MYCIN, système expert, réseau bayésien]
- headword: raisonnement qualitatif
  english: qualitative reasoning
  domain: symbolic
  minLevel: 6
  texts: |
    Façon de prévoir sans chiffres : si le robinet coule, l'eau monte et la baignoire finira par déborder.
    Manière de prévoir le comportement d'un système physique à partir de tendances, comme « augmente » ou « diminue », sans connaître les valeurs exactes.
    Inférence sur des grandeurs continues abstraites en signes, ordres de grandeur et intervalles entre valeurs remarquables. Elle énumère les évolutions possibles d'un système dont on ne connaît que des relations de monotonie.
    L'algèbre des signes est ambiguë, la somme d'un positif et d'un négatif restant indéterminée, ce qui fait ramifier la simulation. QSIM garantit de couvrir tous les comportements des équations différentielles compatibles avec le modèle, mais engendre aussi des comportements fictifs.
  references: |
    Kuipers | Qualitative Simulation | 1986
    Forbus | Qualitative Process Theory | 1984
  related: [raisonnement de sens commun, algèbre des intervalles d'Allen]
- headword: algèbre des intervalles d'Allen
  english: Allen's interval algebra
  domain: symbolic
  minLevel: 6
  texts: |
    Liste des treize façons de placer deux moments l'un par rapport à l'autre : avant, pendant, juste après…
    Système qui décrit par treize relations la position de deux périodes dans le temps, et en déduit l'ordre d'autres événements sans connaître de dates.
    Calcul temporel qualitatif fondé sur treize relations exclusives entre périodes : précède, rencontre, chevauche, commence, est pendant, termine, leurs inverses et l'égalité. Une table de composition propage les contraintes dans un réseau d'événements.
    Avec des disjonctions arbitraires de relations, décider la cohérence est NP-complet. La cohérence de chemin, cubique, est incomplète en général, mais suffit pour la sous-classe ORD-Horn de Nebel et Bürckert, sous-classe traitable maximale contenant toutes les relations de base.
  formalism: |
    Rᵢₖ ← Rᵢₖ ∩ (Rᵢⱼ ∘ Rⱼₖ)
    Rᵢⱼ : relations possibles entre i et j
  references: |
    Allen | Maintaining Knowledge about Temporal Intervals | 1983
  related: [raisonnement qualitatif, logique temporelle, propagation de contraintes]
