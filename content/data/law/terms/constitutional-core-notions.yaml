- headword: démocratie
  domain: constitutional
  minLevel: 2
  plain: Façon de gouverner un pays où le pouvoir appartient au peuple, qui choisit librement ses dirigeants.
  licence: Régime dans lequel le pouvoir émane du peuple, qui l'exerce lui-même ou par des élus. Elle suppose des élections libres, le pluralisme et la garantie des libertés.
  master: Régime fondé sur la participation égale des gouvernés à la formation des normes. Sa conception électorale, attachée à la règle majoritaire, est concurrencée par une conception constitutionnelle, qui y intègre les droits des minorités et le contrôle du juge, dont la légitimité reste débattue.
  articles: [const 2, const 3]
  contrasts: [dictature, oligarchie]
  related: [démocratie directe, démocratie représentative, République]
- headword: loi organique
  domain: constitutional
  minLevel: 5
  plain: Texte voté par le Parlement, à la demande de la Constitution, pour préciser comment fonctionnent les grandes institutions.
  licence: Texte complétant la Constitution dans les cas qu'elle prévoit, voté selon une procédure renforcée et obligatoirement soumis au Conseil constitutionnel avant sa promulgation.
  master: Loi d'application de la Constitution, définie par une habilitation expresse et une procédure propre. Le dernier mot des députés exige la majorité absolue et disparaît pour les textes relatifs au Sénat. La loi ordinaire qui la méconnaît viole indirectement la Constitution.
  articles: [const 46, const 61]
  contrasts: [loi ordinaire, loi constitutionnelle]
  related: [loi]
- headword: République
  domain: constitutional
  minLevel: 2
  plain: Organisation d'un pays sans roi, où le chef de l'État ne reçoit pas le pouvoir en héritage.
  licence: Forme de gouvernement dans laquelle la fonction de chef de l'État n'est pas héréditaire. En France, elle est proclamée indivisible, laïque, démocratique et sociale.
  master: Régime excluant la dévolution héréditaire du pouvoir, établi en France en 1792. Sa forme est soustraite à la révision depuis 1884. La doctrine discute si cette limite interdit seulement de restaurer la monarchie ou protège aussi un ensemble de valeurs, dont l'égalité et la laïcité.
  articles: [const 1, const 89]
  contrasts: [monarchie]
  related: [démocratie, Cinquième République]
- headword: Assemblée nationale
  domain: constitutional
  minLevel: 2
  plain: Ensemble des députés, élus par les citoyens pour voter les lois et contrôler le Gouvernement.
  licence: Chambre du Parlement élue pour cinq ans au suffrage universel direct, comptant au plus 577 députés. Elle peut renverser le Gouvernement et être dissoute.
  master: Chambre basse, prépondérante dans un bicamérisme inégalitaire. Elle seule met en jeu la responsabilité du Gouvernement, qui peut lui donner le dernier mot en matière législative. Son poids réel varie selon qu'il existe ou non une majorité disciplinée et accordée au Président.
  articles: [const 24, const 45, const 49]
  contrasts: [Sénat]
  related: [Parlement, député]
- headword: Sénat
  domain: constitutional
  minLevel: 2
  plain: Assemblée qui vote les lois avec les députés et dont les membres sont choisis surtout par des élus locaux.
  licence: Chambre du Parlement élue au suffrage indirect, qui représente les collectivités territoriales. Renouvelée par moitié tous les trois ans, elle ne peut être dissoute ni renverser le Gouvernement.
  master: Chambre haute, issue d'un collège où dominent les délégués des communes, ce qui alimente la critique de sa représentativité. Son opposition peut être surmontée pour les lois ordinaires, mais il dispose d'un veto sur les révisions de l'article 89 et les lois organiques qui le concernent.
  articles: [const 24]
  contrasts: [Assemblée nationale]
  related: [Parlement, sénateur, bicamérisme]
- headword: amendement
  domain: constitutional
  minLevel: 3
  plain: Modification proposée à un texte de loi pendant qu'il est discuté au Parlement.
  licence: Proposition tendant à modifier, compléter ou supprimer une disposition d'un texte en discussion. Ce droit appartient aux parlementaires et au Gouvernement.
  master: Initiative législative dérivée, exercée en commission ou en séance. Il doit présenter un lien, même indirect, avec le texte en première lecture, puis une relation directe avec une disposition restant en discussion. Irrecevabilités et vote bloqué l'encadrent, sans empêcher son usage à des fins d'obstruction.
  articles: [const 44, const 45]
  related: [sous-amendement, cavalier législatif, règle de l'entonnoir]
- headword: Premier ministre
  domain: constitutional
  minLevel: 2
  plain: Personne nommée par le président de la République pour diriger le Gouvernement et faire appliquer les lois.
  licence: Autorité nommée par le chef de l'État, qui dirige l'action du Gouvernement, assure l'exécution des lois et détient le pouvoir réglementaire de droit commun.
  master: Chef du Gouvernement, responsable devant l'Assemblée nationale et que le Président ne peut juridiquement révoquer. Subordonné en fait à celui-ci lorsque les majorités concordent, il retrouve la plénitude de ses attributions en cohabitation. Il arbitre entre les ministres sans être leur supérieur hiérarchique.
  articles: [const 8, const 21]
  contrasts: [président de la République]
  related: [Gouvernement, ministre]
- headword: suffrage universel
  domain: constitutional
  minLevel: 2
  plain: Système dans lequel tous les citoyens adultes peuvent voter, qu'ils soient riches ou pauvres.
  licence: Reconnaissance du droit de vote à tous les citoyens, sans condition de fortune ni d'instruction. Établi pour les hommes en 1848, il a été étendu aux femmes en 1944.
  master: Attribution de l'électorat à tous les nationaux majeurs jouissant de leurs droits civils et politiques. Direct ou indirect, il est toujours égal et secret. Le Conseil constitutionnel en déduit un découpage sur des bases essentiellement démographiques et l'interdiction de diviser les électeurs en catégories.
  articles: [const 3]
  contrasts: [suffrage censitaire]
  related: [droit de vote, élection]
- headword: régime parlementaire
  domain: constitutional
  minLevel: 4
  plain: Organisation politique où le gouvernement doit garder la confiance des députés, qui peuvent le renverser.
  licence: Système de séparation souple des pouvoirs dans lequel le gouvernement est politiquement responsable devant une assemblée élue, que l'exécutif peut généralement dissoudre.
  master: Système né en Grande-Bretagne au XVIIIe siècle, dont le critère est la responsabilité politique du cabinet devant la chambre élue. D'abord dualiste, il est devenu moniste. La discipline partisane y produit une fusion du gouvernement et de sa majorité, le contrepoids se déplaçant vers l'opposition.
  articles: [const 20, const 50]
  contrasts: [régime présidentiel]
  related: [parlementarisme moniste, parlementarisme dualiste, responsabilité politique]
- headword: souveraineté nationale
  domain: constitutional
  minLevel: 4
  plain: Idée que le pouvoir suprême appartient au pays pris comme un tout, qui s'exprime par ses représentants.
  licence: Principe attribuant le pouvoir suprême à une collectivité abstraite et indivisible, distincte des individus qui la composent. Il appelle la représentation et exclut le mandat impératif.
  master: Doctrine, associée à Sieyès, qui place le pouvoir originaire dans un être collectif ne voulant que par ses représentants. Son opposition à la souveraineté populaire, systématisée par Carré de Malberg, est historiquement contestée. La Constitution de 1958 combine les deux en associant représentation et référendum.
  articles: [const 3, ddhc 3]
  contrasts: [souveraineté populaire]
  related: [souveraineté, nation, mandat représentatif]
- headword: régime présidentiel
  domain: constitutional
  minLevel: 4
  plain: Organisation politique, comme aux États-Unis, où le Parlement ne peut pas renverser le chef de l'État, qui ne peut pas le dissoudre.
  licence: Système de séparation stricte des pouvoirs, dans lequel un exécutif monocéphale élu n'est pas politiquement responsable devant les chambres et ne peut les dissoudre.
  master: Modèle tiré de la Constitution américaine de 1787, caractérisé par l'absence de moyens de révocation politique réciproque. La séparation y est moins stricte qu'on ne l'enseigne, car veto, vote du budget, confirmation des nominations et impeachment contraignent les organes à négocier.
  contrasts: [régime parlementaire]
  related: [séparation des pouvoirs, présidentialisme]
- headword: motion de censure
  domain: constitutional
  minLevel: 3
  plain: Texte que des députés déposent et soumettent au vote pour obliger le Gouvernement à démissionner.
  licence: Acte par lequel les députés prennent l'initiative de mettre en cause la responsabilité du Gouvernement. Signée par un dixième d'entre eux, elle n'est adoptée qu'à la majorité des membres de l'Assemblée.
  master: Instrument rationalisé de la responsabilité gouvernementale, spontané ou provoqué par l'article 49, alinéa 3. Seuls les votes favorables sont recensés, après quarante-huit heures, si bien que l'abstention profite au cabinet. Elle a renversé les gouvernements Pompidou en 1962 et Barnier en 2024.
  articles: [const 49, const 50]
  contrasts: [question de confiance]
  related: [responsabilité politique, motion de censure constructive]
- headword: promulgation
  domain: constitutional
  minLevel: 3
  plain: Signature par laquelle le président de la République constate qu'une loi a été votée et ordonne de l'appliquer.
  licence: Acte par lequel le chef de l'État atteste l'adoption définitive d'une loi et en ordonne l'exécution. Elle intervient dans les quinze jours suivant la transmission du texte au Gouvernement.
  master: Décret présidentiel contresigné qui authentifie la loi, lui donne sa date et la rend exécutoire. Le Président y est tenu, sauf nouvelle délibération ou saisine du Conseil constitutionnel. Acte de gouvernement (CE, Desreumeaux, 1933), elle se distingue de la publication, qui conditionne l'entrée en vigueur.
  articles: [const 10]
  related: [entrée en vigueur, Journal officiel]
- headword: liberté fondamentale
  domain: constitutional
  minLevel: 3
  plain: Droit essentiel de chaque personne, protégé par les textes les plus élevés, que même la loi doit respecter.
  licence: Faculté essentielle de la personne, garantie par la Constitution ou un traité et protégée par un juge contre tous les pouvoirs, y compris le législateur.
  master: Droit dont le caractère fondamental tient, selon les auteurs, à son rang supralégislatif ou à l'importance de la valeur protégée. Ses restrictions doivent être prévues par la loi, justifiées et proportionnées. Le juge du référé-liberté en retient une définition autonome, construite cas par cas.
  articles: [cja L521-2]
  related: [liberté publique, droits de l'homme, référé-liberté]
- headword: révision constitutionnelle
  domain: constitutional
  minLevel: 4
  plain: Modification du texte suprême d'un pays, selon une procédure plus exigeante que pour une simple loi.
  licence: Modification de la norme suprême selon la procédure qu'elle prévoit. En France, le texte voté en termes identiques par les deux assemblées est approuvé par référendum ou, pour un projet, par le Congrès.
  master: Exercice du pouvoir constituant dérivé, soumis à des limites de temps et à l'intangibilité de la forme républicaine. Le Conseil constitutionnel refuse de la contrôler (26 mars 2003). Le recours à l'article 11 en 1962 et 1969, pour contourner les chambres, demeure controversé.
  articles: [const 89]
  related: [loi constitutionnelle, pouvoir constituant dérivé, Congrès du Parlement]
- headword: pouvoir constituant
  domain: constitutional
  minLevel: 5
  plain: Capacité d'écrire ou de modifier le texte suprême qui organise un État.
  licence: Compétence d'établir ou de réviser la norme fondamentale d'un État. Il est dit originaire dans le premier cas et dérivé dans le second.
  master: Puissance de faire la Constitution, que Sieyès distingue des pouvoirs constitués, tenus de la respecter. Le Conseil constitutionnel le déclare souverain, sous réserve des limites posées par le texte (2 septembre 1992). Reste débattue la faculté, pour l'organe de révision, de lever ces limites elles-mêmes.
  articles: [const 89]
  related: [pouvoir constituant originaire, pouvoir constituant dérivé, Constitution]
- headword: État fédéral
  domain: constitutional
  minLevel: 4
  plain: Pays formé de territoires ayant chacun leurs lois et leur gouvernement, sous une autorité commune, comme l'Allemagne ou les États-Unis.
  licence: Union de collectivités dotées d'une autonomie constitutionnelle et législative, auxquelles se superpose un ordre central seul souverain au plan international. Une constitution répartit les compétences.
  master: État composé régi par les principes de superposition, d'autonomie et de participation. Les entités membres tiennent leurs compétences de la Constitution, sous la garantie d'un juge, et concourent à la législation par une seconde chambre. À la différence des membres d'une confédération, elles ne peuvent normalement faire sécession.
  contrasts: [État unitaire, confédération]
  related: [État]
- headword: liberté d'association
  domain: constitutional
  minLevel: 3
  plain: Droit de créer avec d'autres un groupe durable, comme un club, d'y entrer ou de refuser d'en faire partie.
  licence: Droit de constituer sans autorisation un groupement permanent à but non lucratif, d'y adhérer ou de ne pas y adhérer. Il résulte de la loi du 1er juillet 1901.
  master: Droit de se grouper durablement, érigé en principe fondamental reconnu par les lois de la République (CE, Amicale des Annamites de Paris, 1956 ; Cons. const., 16 juillet 1971). Il exclut en principe tout contrôle préalable, mais non la dissolution administrative des groupements troublant gravement l'ordre public.
  articles: [cedh 11]
  contrasts: [liberté de réunion]
  related: [association, liberté fondamentale]
- headword: Déclaration des droits de l'homme et du citoyen
  domain: constitutional
  minLevel: 2
  plain: Texte de 1789, écrit pendant la Révolution française, qui affirme que tous naissent libres et égaux.
  licence: Texte en dix-sept articles adopté le 26 août 1789, proclamant la liberté, l'égalité, la propriété et la souveraineté de la nation. Il appartient au bloc de constitutionnalité.
  master: Proclamation révolutionnaire d'inspiration jusnaturaliste, individualiste et légicentriste, à laquelle renvoie le Préambule de 1958. Sa valeur juridique, longtemps discutée, est acquise depuis les décisions du 16 juillet 1971 et du 27 décembre 1973. Son article 16 fonde aujourd'hui le droit au recours et le procès équitable.
  articles: [ddhc 1, ddhc 16]
  acronym: DDHC
  related: [bloc de constitutionnalité, droits de l'homme]
- headword: principe fondamental reconnu par les lois de la République
  domain: constitutional
  minLevel: 5
  plain: Grande règle que le juge tire de textes votés avant 1946 et à laquelle il donne la même force qu'à la Constitution.
  licence: Norme constitutionnelle dégagée par le juge à partir d'une législation constante antérieure au Préambule de 1946, telle la liberté d'association.
  master: Catégorie mentionnée sans contenu par le Préambule de 1946 et alimentée par le juge. Elle suppose une règle suffisamment générale, issue d'une législation républicaine antérieure et jamais démentie, intéressant les libertés, la souveraineté ou les pouvoirs publics. Le Conseil d'État peut aussi en dégager (Koné, 1996).
  acronym: PFRLR
  contrasts: [principe général du droit]
  related: [bloc de constitutionnalité, liberté d'association]
- headword: domaine de la loi
  domain: constitutional
  minLevel: 5
  plain: Ensemble des sujets que la Constitution réserve au Parlement, comme les crimes, les impôts ou les libertés.
  licence: Ensemble des matières dans lesquelles le Parlement fixe les règles ou détermine les principes fondamentaux. Les autres matières relèvent du règlement.
  master: "Compétence d'attribution assignée au législateur en 1958. La révolution annoncée n'a pas eu lieu : les matières sont lues largement et l'empiétement sur le règlement ne rend pas une loi inconstitutionnelle (Blocage des prix, 1982). Le Gouvernement conserve les armes de l'irrecevabilité et de la délégalisation."
  articles: [const 34, const 37]
  related: [pouvoir réglementaire, délégalisation, incompétence négative]
- headword: liberté de conscience
  domain: constitutional
  minLevel: 3
  plain: Droit de croire à la religion de son choix, d'en changer ou de ne croire à aucune.
  licence: Droit de choisir intérieurement ses convictions religieuses, morales ou philosophiques, d'en changer ou de n'en avoir aucune. La loi de 1905 charge la République de l'assurer.
  master: Autonomie du for intérieur, d'abord qualifiée de principe fondamental reconnu par les lois de la République (1977), puis rattachée à la Déclaration de 1789. Absolue dans son principe, elle ne souffre de restrictions que dans ses manifestations et ne confère aucun droit général de désobéir à la loi.
  articles: [ddhc 10, cedh 9]
  related: [liberté d'opinion, liberté de culte, laïcité]
- headword: état d'urgence
  domain: constitutional
  minLevel: 3
  plain: Régime temporaire qui donne plus de pouvoirs aux préfets et au ministre de l'Intérieur face à un grave danger, comme des attentats.
  licence: Régime d'exception, issu de la loi du 3 avril 1955, qui étend les pouvoirs de police des autorités civiles en cas de péril imminent ou de calamité publique. Sa prorogation après douze jours exige une loi.
  master: Régime législatif de crise, déclaré en Conseil des ministres, qui autorise assignations à résidence et perquisitions administratives sous le contrôle du juge administratif. Son application de 2015 à 2017, suivie du passage de plusieurs mesures dans le droit commun, nourrit la critique d'une banalisation de l'exception.
  contrasts: [état de siège, pouvoirs exceptionnels]
  related: [état d'exception]
- headword: Défenseur des droits
  domain: constitutional
  minLevel: 3
  plain: Autorité indépendante que chacun peut saisir gratuitement en cas de problème avec une administration, de discrimination ou d'atteinte aux intérêts d'un enfant.
  licence: Autorité indépendante prévue par la Constitution, qui protège les usagers, les enfants et les lanceurs d'alerte, combat les discriminations et veille à la déontologie de la sécurité.
  master: Ombudsman créé par la révision de 2008, nommé pour six ans non renouvelables. Il a absorbé en 2011 quatre autorités, dont le Médiateur de la République et la HALDE. Dépourvu de pouvoir de sanction, il enquête, recommande, propose des règlements amiables et présente des observations en justice.
  articles: [const 71-1]
  related: [autorité administrative indépendante, discrimination]
- headword: liberté individuelle
  domain: constitutional
  minLevel: 4
  plain: Droit de ne pas être enfermé sans raison légale, placé sous la protection des juges.
  licence: Garantie contre la détention arbitraire, dont la Constitution confie la garde à l'autorité judiciaire. Toute privation prolongée de la faculté de se déplacer doit être contrôlée par un juge.
  master: Droit protégé par l'article 66 de la Constitution, qui fonde une compétence réservée du juge judiciaire. D'abord étendue à la vie privée et à la liberté d'aller et venir, elle est ramenée depuis 1999 aux seules privations de liberté, les simples restrictions pouvant relever du juge administratif.
  articles: [const 66, cedh 5]
  related: [droit à la sûreté, habeas corpus, autorité judiciaire]
- headword: liberté de la presse
  domain: constitutional
  minLevel: 2
  plain: Droit pour les journaux et les journalistes de publier des informations et des opinions sans demander la permission au pouvoir.
  licence: Droit de créer un journal et de publier sans autorisation ni censure préalable. La loi du 29 juillet 1881 n'en réprime les abus qu'après la parution.
  master: Liberté de publier soumise à un régime répressif, que la loi de 1881 assortit d'une courte prescription et d'un formalisme protecteur. Le Conseil constitutionnel y attache l'objectif de pluralisme (1984) ; la Cour européenne voit dans les journalistes les chiens de garde de la démocratie.
  articles: [ddhc 11, cedh 10]
  related: [liberté d'expression, secret des sources]
- headword: liberté d'aller et venir
  domain: constitutional
  minLevel: 3
  plain: Droit de se déplacer comme on veut dans son pays, de s'y installer et de le quitter.
  licence: Droit de circuler sur le territoire, d'y choisir sa résidence et d'en sortir. Les mesures de police ne peuvent le restreindre que de manière nécessaire et proportionnée.
  master: Liberté de déplacement, de valeur constitutionnelle depuis la décision Ponts à péage (1979), aujourd'hui rattachée à la liberté personnelle garantie par la Déclaration de 1789. Elle inclut le droit de quitter le territoire, sans conférer aux étrangers un droit général d'y entrer ou d'y séjourner.
  articles: [ddhc 2, ddhc 4]
  related: [liberté fondamentale, liberté individuelle]
- headword: autorité judiciaire
  domain: constitutional
  minLevel: 4
  plain: Nom donné par la Constitution à l'ensemble des juges et des procureurs des tribunaux civils et pénaux.
  licence: Ensemble des magistrats du siège et du parquet, que la Constitution fait gardiens de la liberté individuelle. Le chef de l'État, assisté du Conseil supérieur de la magistrature, garantit leur indépendance.
  master: Désignation constitutionnelle de la justice judiciaire, à laquelle le texte de 1958 refuse le nom de pouvoir. Elle exclut le juge administratif et inclut le parquet, auquel la Cour européenne dénie pourtant l'indépendance requise pour contrôler une privation de liberté (Moulin, 2010).
  articles: [const 64, const 66]
  related: [Conseil supérieur de la magistrature, séparation des pouvoirs]
- headword: dissolution
  domain: constitutional
  minLevel: 3
  plain: Décision du président de la République qui met fin au mandat de tous les députés et provoque de nouvelles élections.
  licence: Acte par lequel l'exécutif met fin avant terme au mandat d'une assemblée. En France, les élections ont lieu vingt à quarante jours après, et la chambre élue ne peut être renvoyée pendant un an.
  master: Renvoi anticipé des députés devant les électeurs, pouvoir présidentiel dispensé de contreseing et soumis à de simples consultations. Contrepoids classique de la censure (1962), elle a aussi servi à dénouer une crise (1968), à accorder les majorités (1981, 1988) ou à tenter un pari électoral (1997, 2024).
  otherSenses: [{ domain: business, text: "Fin d'une société ou d'une association, qui ouvre en principe sa liquidation." }, { domain: family, text: "Fin du mariage pour l'avenir, par le décès d'un époux ou par le divorce." }]
  articles: [const 12]
  contrasts: [motion de censure]
  related: [pouvoirs propres, Assemblée nationale]
- headword: proportionnalité
  domain: constitutional
  minLevel: 4
  plain: Idée qu'une mesure qui limite une liberté ne doit pas aller plus loin que ce qu'exige son but.
  licence: Exigence d'un juste rapport entre l'atteinte portée à un droit et l'objectif poursuivi. La mesure doit être adaptée, nécessaire et sans charge excessive.
  master: Technique de conciliation d'origine allemande, articulée en un triple test d'adéquation, de nécessité et de mise en balance. Présente dès l'arrêt Benjamin (CE, 1933), elle est explicitée par le Conseil constitutionnel en 2008. Son usage concret pour écarter une loi est critiqué au nom de la prévisibilité.
  articles: [ddhc 8, tue 5]
  related: [liberté fondamentale, contrôle de proportionnalité, police administrative]
