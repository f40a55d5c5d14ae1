- headword: contrat
  domain: contract
  minLevel: 1
  plain: Accord entre des personnes qui se promettent quelque chose et doivent ensuite tenir parole.
  licence: Accord de volontés qui crée, modifie, transmet ou éteint des obligations. Sa validité exige le consentement des parties, leur capacité et un contenu licite et certain.
  master: Acte juridique conventionnel gouverné par la liberté contractuelle, la force obligatoire et la bonne foi. L'ordonnance du 10 février 2016 a abandonné la notion de cause tout en gardant ses fonctions, et tempère l'autonomie de la volonté par le contrôle des déséquilibres.
  articles: [civ 1101, civ 1128]
  related: [obligation, consentement, acte juridique]
- headword: obligation
  domain: contract
  minLevel: 3
  plain: "Ce qu'une personne est tenue de faire pour une autre : payer, livrer, rendre un service."
  licence: Lien de droit en vertu duquel un créancier peut exiger d'un débiteur une prestation ou une abstention. Il naît d'un acte juridique, d'un fait juridique ou de la loi.
  master: Rapport personnel entre créancier et débiteur, qui est aussi un bien cessible. L'analyse dualiste y sépare la dette du pouvoir de contrainte, absent de l'obligation naturelle. Depuis Demogue, on distingue selon que le débiteur promet des moyens ou un résultat.
  otherSenses:
    - domain: business
      text: Titre négociable qui représente une fraction d'un emprunt émis par une société ou une personne publique.
  articles: [civ 1100]
  contrasts: [droit réel]
  related: [créancier, débiteur, contrat]
- headword: créancier
  domain: contract
  minLevel: 3
  plain: Personne à qui l'on doit de l'argent, un objet ou un service.
  licence: Sujet actif d'une obligation, en droit d'exiger d'autrui une prestation. Il peut en poursuivre l'exécution forcée.
  master: Titulaire d'un droit personnel, garanti par un gage général sur les biens présents et à venir du débiteur, que défendent les actions oblique et paulienne. Chirographaire, il subit le concours des autres ; une sûreté réelle lui donne un droit de préférence.
  articles: [civ 1341, civ 2285]
  contrasts: [débiteur]
  related: [obligation, hypothèque]
- headword: débiteur
  domain: contract
  minLevel: 3
  plain: Personne qui doit de l'argent, un objet ou un service à une autre.
  licence: Sujet passif d'une obligation, tenu envers autrui d'une prestation ou d'une abstention. Il en répond sur l'ensemble de ses biens.
  master: Personne obligée, dont le patrimoine, et non le corps, répond de la dette. La contrainte trouve ses limites dans l'insaisissabilité de certains biens, les délais de grâce, de deux ans au plus, et les procédures de surendettement ou d'insolvabilité.
  articles: [civ 2284, civ 1343-5]
  related: [obligation, cautionnement]
- headword: consentement
  domain: contract
  minLevel: 2
  plain: Le fait de dire oui librement, en sachant bien ce que l'on accepte.
  licence: Volonté exprimée par une partie de s'engager dans un acte juridique. Elle doit émaner d'une personne saine d'esprit et n'être viciée ni par l'erreur, ni par le dol, ni par la violence.
  master: Adhésion libre et éclairée à l'acte, qui suffit en principe à le former. Sa protection est curative, par la nullité relative pour vice déterminant, et de plus en plus préventive, par le devoir d'information et les délais de réflexion ou de rétractation.
  articles: [civ 1128, civ 1130]
  related: [erreur, dol, offre]
- headword: offre
  domain: contract
  minLevel: 4
  plain: Proposition si précise qu'il suffit de répondre oui pour que l'affaire soit conclue.
  licence: Proposition ferme de contracter, qui contient les éléments essentiels de l'accord envisagé. Faute de précision ou de fermeté, elle n'est qu'une invitation à négocier.
  master: Manifestation unilatérale de volonté que l'acceptation suffit à muer en contrat. Elle doit être maintenue pendant le délai fixé ou un délai raisonnable ; sa rétractation prématurée empêche pourtant la formation du contrat et n'engage que la responsabilité extracontractuelle de son auteur.
  articles: [civ 1114, civ 1116]
  synonyms: [pollicitation]
  contrasts: [promesse unilatérale]
  related: [consentement]
- headword: erreur
  domain: contract
  minLevel: 4
  plain: Fait de s'être trompé tout seul sur un point essentiel au moment de s'engager.
  licence: Fausse représentation spontanée de la réalité, qui a déterminé une partie à contracter. Excusable, elle entraîne la nullité si elle porte sur les qualités essentielles de la prestation ou du cocontractant.
  master: Vice du consentement né d'un écart entre la croyance et la réalité, apprécié au jour du contrat. Elle est indifférente quand elle porte sur la seule valeur ou sur un simple motif, et l'acceptation d'un aléa sur une qualité interdit de l'invoquer.
  articles: [civ 1132, civ 1133]
  contrasts: [dol]
  related: [consentement, nullité]
- headword: dol
  domain: contract
  minLevel: 4
  plain: Tromperie employée pour pousser quelqu'un à signer, par un mensonge ou un silence calculé.
  licence: Tromperie par laquelle une partie obtient l'accord de l'autre, au moyen de manœuvres, de mensonges ou de la dissimulation intentionnelle d'une information déterminante.
  master: Erreur provoquée, à la fois vice du consentement et faute civile, ce qui permet de cumuler nullité et réparation. Il rend l'erreur toujours excusable, même sur la valeur ; taire sa propre estimation de la valeur de la prestation n'en constitue toutefois pas un.
  otherSenses:
    - domain: criminal
      text: Intention coupable, c'est-à-dire volonté d'accomplir un acte que l'on sait interdit par la loi pénale.
  articles: [civ 1137, civ 1139]
  related: [consentement, nullité, bonne foi]
- headword: bonne foi
  domain: contract
  minLevel: 3
  plain: Attitude honnête et loyale de celui qui ne cherche pas à tromper l'autre.
  licence: Loyauté exigée des parties dans la négociation, la formation et l'exécution du contrat. L'expression désigne aussi la croyance erronée, mais sincère, en l'existence d'un droit.
  master: Norme de comportement d'ordre public, source de devoirs d'information, de coopération et de cohérence. Elle permet de sanctionner l'usage déloyal d'une prérogative contractuelle, non de toucher à la substance des droits convenus. Entendue comme croyance légitime, elle est présumée.
  articles: [civ 1104, civ 2274]
  related: [contrat, dol]
- headword: nullité
  domain: contract
  minLevel: 4
  plain: Sanction qui efface un accord mal formé dès le départ, comme s'il n'avait jamais existé.
  licence: Anéantissement rétroactif d'un acte qui ne remplissait pas ses conditions de validité. Il est prononcé par le juge ou constaté d'un commun accord, et donne lieu à restitutions.
  master: Sanction d'un vice de formation, absolue lorsque la règle violée protège l'intérêt général, relative lorsqu'elle ne protège qu'un intérêt privé. Seule la seconde admet la confirmation. L'action se prescrit par cinq ans, mais l'exception est perpétuelle tant que le contrat n'a reçu aucune exécution.
  articles: [civ 1178, civ 1179]
  contrasts: [résolution]
  related: [erreur, dol, ordre public]
- headword: force obligatoire
  domain: contract
  minLevel: 4
  plain: Règle selon laquelle ceux qui ont conclu un accord doivent le respecter comme une loi.
  licence: Principe selon lequel le contrat valablement formé s'impose aux parties, qui ne peuvent le modifier ni le révoquer unilatéralement. Il s'impose aussi au juge.
  master: Effet contraignant du contrat, rapporté tantôt à l'autonomie de la volonté, tantôt à la loi qui protège les prévisions des parties. Il fonde l'exécution forcée en nature et l'interdiction de dénaturer, mais cède devant la révision des clauses pénales et l'imprévision.
  articles: [civ 1103, civ 1193]
  variants: [force obligatoire du contrat]
  contrasts: [effet relatif]
  related: [imprévision, pacta sunt servanda]
- headword: effet relatif
  domain: contract
  minLevel: 5
  plain: Règle selon laquelle un accord n'engage pas les personnes qui n'y ont pas participé.
  licence: Principe selon lequel le contrat ne rend les tiers ni créanciers ni débiteurs. Il leur reste opposable en tant que situation de fait.
  master: Cantonnement du lien obligatoire aux seules parties, tempéré par la stipulation pour autrui et les actions directes. Il se distingue de l'opposabilité, qui oblige les tiers à respecter le contrat et leur permet d'invoquer, sur le terrain délictuel, le manquement qui leur nuit.
  articles: [civ 1199, civ 1200]
  variants: [effet relatif du contrat]
  related: [contrat]
- headword: imprévision
  domain: contract
  minLevel: 5
  plain: Situation où un bouleversement inattendu rend un engagement beaucoup trop coûteux à tenir, sans le rendre impossible.
  licence: Changement de circonstances, inattendu lors de la conclusion du contrat, qui en rend l'exécution excessivement onéreuse pour une partie. Celle-ci peut demander une renégociation.
  master: Bouleversement de l'économie du contrat dont la partie lésée n'a pas accepté le risque. Ignorée du juge civil depuis Canal de Craponne, indemnisée par le juge administratif dès 1916, elle autorise depuis 2016, après l'échec de la renégociation, la révision ou la résiliation judiciaire.
  articles: [civ 1195]
  variants: [théorie de l'imprévision]
  contrasts: [force majeure]
  related: [force obligatoire]
- headword: force majeure
  domain: contract
  minLevel: 3
  plain: Événement impossible à prévoir et à surmonter, qui excuse celui qui n'a pas pu tenir son engagement.
  licence: Événement imprévisible et irrésistible, hors du contrôle du débiteur, qui rend l'exécution impossible et écarte sa responsabilité.
  master: Cause étrangère totalement exonératoire. Dans le contrat, un empêchement temporaire suspend l'obligation et un empêchement définitif emporte résolution de plein droit. Le débiteur d'une somme d'argent ne peut en principe l'invoquer, ni le créancier empêché de profiter de la prestation.
  articles: [civ 1218]
  related: [responsabilité contractuelle, lien de causalité]
- headword: résolution
  domain: contract
  minLevel: 5
  plain: Fin mise à un accord parce que l'un des signataires n'a pas fait ce qu'il avait promis.
  licence: Anéantissement d'un contrat valable en raison de son inexécution. Il résulte d'une clause ou, si le manquement est assez grave, d'une notification du créancier ou d'un jugement.
  master: Sanction de l'inexécution qui met fin au contrat, et que le créancier peut depuis 2016 notifier à ses risques et périls. Les restitutions sont intégrales si les prestations n'avaient d'utilité que globale ; sinon elles épargnent le passé, et l'on parle de résiliation.
  otherSenses:
    - domain: constitutional
      text: Texte sans valeur législative par lequel une assemblée règle son fonctionnement ou exprime un avis.
  articles: [civ 1224, civ 1229]
  related: [responsabilité contractuelle, résiliation]
- headword: responsabilité contractuelle
  domain: contract
  minLevel: 5
  plain: Devoir d'indemniser son partenaire quand on n'a pas tenu, ou mal tenu, un engagement pris envers lui.
  licence: Obligation, pour le débiteur, de réparer le dommage que l'inexécution ou le retard cause à son créancier. Seule une obligation de moyens impose de prouver une faute.
  master: Régime de réparation propre à l'inexécution, limité au dommage prévisible et aménageable par des clauses qui ne vident pas l'obligation essentielle de sa substance. La règle dite du non-cumul interdit au créancier de lui préférer le régime délictuel.
  articles: [civ 1231-1, civ 1170]
  related: [responsabilité civile, dommages et intérêts, force majeure]
- headword: promesse unilatérale
  domain: contract
  minLevel: 5
  plain: Accord par lequel l'un s'engage déjà, par exemple à vendre, tandis que l'autre garde un temps pour se décider.
  licence: Avant-contrat par lequel une partie donne son consentement définitif et accorde à l'autre un droit d'option. La levée de l'option suffit à former le contrat.
  master: Contrat d'option, souvent assorti d'une indemnité d'immobilisation. Depuis 2016, la révocation pendant le délai n'empêche plus la formation du contrat promis, ce qui brise la jurisprudence Cruz ; le contrat conclu avec un tiers qui la connaissait est nul.
  articles: [civ 1124]
  related: [vente]
- headword: vente
  domain: contract
  minLevel: 1
  plain: Échange où l'on donne pour toujours un objet à quelqu'un contre de l'argent.
  licence: Contrat par lequel une partie transfère la propriété d'une chose à une autre, qui s'oblige à en payer le prix.
  master: Contrat translatif à titre onéreux, parfait dès l'accord sur la chose et le prix. Propriété et risques passent en principe par le seul échange des consentements ; le vendeur doit une délivrance conforme et garantit contre l'éviction et les vices cachés.
  articles: [civ 1582, civ 1583]
  contrasts: [bail, donation]
  related: [contrat, propriété]
- headword: bail
  domain: contract
  minLevel: 2
  plain: Accord qui permet d'utiliser pendant un temps le logement ou le bien d'un autre, contre un loyer.
  licence: Contrat par lequel une partie procure à l'autre la jouissance temporaire d'une chose, moyennant un loyer.
  master: Louage de chose, qui ne confère au preneur qu'un droit personnel de jouissance. Le bailleur doit délivrance, entretien et jouissance paisible. Ce droit commun s'efface largement devant les statuts impératifs des baux d'habitation, commerciaux et ruraux.
  articles: [civ 1709, civ 1719]
  contrasts: [usufruit]
  related: [contrat]
- headword: cautionnement
  domain: contract
  minLevel: 4
  plain: Engagement de payer la dette de quelqu'un d'autre s'il ne la paie pas lui-même.
  licence: Contrat par lequel une personne s'engage envers un créancier à payer la dette du débiteur si celui-ci est défaillant.
  master: Sûreté personnelle accessoire, qui ne peut excéder la dette garantie. Depuis l'ordonnance du 15 septembre 2021, la caution oppose en principe toutes les exceptions du débiteur ; personne physique, elle est protégée par une mention obligatoire et, face à un professionnel, par l'exigence de proportionnalité.
  articles: [civ 2288, civ 2298]
  contrasts: [hypothèque]
  related: [créancier, débiteur]
- headword: enrichissement injustifié
  domain: contract
  minLevel: 5
  plain: Situation de celui qui a gagné quelque chose aux dépens d'un autre, sans raison valable, et doit le dédommager.
  licence: Quasi-contrat qui oblige celui qui a tiré un avantage sans fondement juridique au détriment d'autrui à indemniser l'appauvri.
  master: Transfert de valeur que n'explique ni une obligation ni une intention libérale, sanctionné par l'action de in rem verso, prétorienne jusqu'en 2016. L'action est subsidiaire, et l'indemnité égale la plus faible des deux valeurs, ou la plus forte si l'enrichi est de mauvaise foi.
  articles: [civ 1303, civ 1303-3]
  synonyms: [enrichissement sans cause]
  related: [fait juridique]
